// @vitest-environment happy-dom
import {waitFor} from '@testing-library/react';
import {expect, test} from 'vitest';
import {renderClientHook} from '../../test/renderClientHook.js';
import {useRegularisationDetail} from './useRegularisationDetail.js';

async function httpAdapter({url}) {
  return url.endsWith('/pending-id')
    ? {status: 200, data: {id: 'pending-id', status: 'pending'}}
    : {status: 404, data: {error: {code: 'NOT_FOUND'}}};
}

test('does not offer to cancel the previous request after requestId changes', async () => {
  const useDetail = (requestId = 'pending-id') => useRegularisationDetail(requestId);
  const {result, rerender} = await renderClientHook(useDetail, {httpAdapter});
  await waitFor(() => expect(result.current.canCancel).toBe(true));

  rerender('unknown-id');
  await waitFor(() => expect(result.current.query.isError).toBe(true));

  expect(result.current.canCancel).toBe(false);
});
