// @vitest-environment happy-dom
import {waitFor} from '@testing-library/react';
import {expect, test} from 'vitest';
import {EMPLOYEE} from '../../test/createTestClient.js';
import {renderClientHook} from '../../test/renderClientHook.js';
import {useEmployeeDetail} from './useEmployeeDetail.js';

async function httpAdapter({url}) {
  return url.endsWith(`/${EMPLOYEE.id}`)
    ? {status: 200, data: EMPLOYEE}
    : {status: 404, data: {error: {code: 'NOT_FOUND'}}};
}

test('does not return the previous employee after employeeId changes', async () => {
  const useDetail = (employeeId = EMPLOYEE.id) => useEmployeeDetail(employeeId);
  const {result, rerender} = await renderClientHook(useDetail, {httpAdapter});
  await waitFor(() => expect(result.current.employee?.id).toBe(EMPLOYEE.id));

  rerender('unknown-id');
  await waitFor(() => expect(result.current.query.isError).toBe(true));

  expect(result.current.employee).toBeUndefined();
});
