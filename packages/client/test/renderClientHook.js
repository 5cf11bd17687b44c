import {cleanup, renderHook} from '@testing-library/react';
import {createElement} from 'react';
import {Provider} from 'react-redux';
import {onTestFinished} from 'vitest';
import {ServicesContext} from '../src/services/index.js';
import {createTestClient} from './createTestClient.js';

export async function renderClientHook(useHook, serviceOverrides) {
  const {store, services} = await createTestClient(serviceOverrides);
  const wrapper = ({children}) =>
    createElement(
      ServicesContext.Provider,
      {value: services},
      createElement(Provider, {store}, children),
    );
  onTestFinished(cleanup);
  return {...renderHook(useHook, {wrapper}), store, services};
}
