// @vitest-environment happy-dom
import {waitFor} from '@testing-library/react';
import {expect, test} from 'vitest';
import {renderClientHook} from '../../test/renderClientHook.js';
import {useKioskAdmin} from './useKioskAdmin.js';

async function renderKioskAdmin(response) {
  const {result} = await renderClientHook(useKioskAdmin, {httpAdapter: async () => response});
  await waitFor(() => expect(result.current.list.isLoading).toBe(false));
  return result;
}

test('needsSite is true when the organisation has no site', async () => {
  const result = await renderKioskAdmin({status: 200, data: {items: [], nextCursor: null}});

  expect(result.current.needsSite).toBe(true);
});

test('needsSite is false when the sites fail to load', async () => {
  const result = await renderKioskAdmin({status: 500, data: {}});

  expect(result.current.needsSite).toBe(false);
});
