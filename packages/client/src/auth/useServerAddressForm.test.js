// @vitest-environment happy-dom
import {act} from '@testing-library/react';
import {expect, test} from 'vitest';
import {renderClientHook} from '../../test/renderClientHook.js';
import {selectServerUrl} from '../session/index.js';
import {useServerAddressForm} from './useServerAddressForm.js';

async function submitAddress(address, serviceOverrides) {
  const {result, store} = await renderClientHook(useServerAddressForm, serviceOverrides);
  act(() => result.current.setValue('serverUrl', address));
  await act(() => result.current.submit());
  return {
    serverUrl: selectServerUrl(store.getState()),
    error: result.current.getField('serverUrl').error,
  };
}

test.each([
  ['Gate.Northwind.test', 'https://gate.northwind.test'],
  ['https://northwind.test:8443/visit/K7M2QX', 'https://northwind.test:8443'],
  ['http://localhost:3000/', 'http://localhost:3000'],
])('saves %s as %s', async (address, expectedUrl) => {
  expect((await submitAddress(address)).serverUrl).toBe(expectedUrl);
});

test('refuses http when isHttpsRequired is set', async () => {
  const {error} = await submitAddress('http://northwind.test', {isHttpsRequired: true});

  expect(error).toBe('Use an address that starts with https://');
});

test('keeps the current address when no server answers at the new one', async () => {
  const outcome = await submitAddress('northwind.test', {httpAdapter: async () => ({status: 404})});

  expect(outcome).toEqual({
    serverUrl: 'https://portico.test',
    error: 'No Portico server answered at this address.',
  });
});
