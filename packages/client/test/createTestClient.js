import {translations as en} from '../src/i18n/en/index.js';
import {translations as es} from '../src/i18n/es/index.js';
import {restorePreferences} from '../src/preferences/index.js';
import {restoreSession} from '../src/session/index.js';
import {createStore} from '../src/store/index.js';
import {vi} from 'vitest';

export const EMPLOYEE = {
  id: 'person-1',
  kind: 'employee',
  active: true,
  roles: [],
  invitations: [],
};

export const createAxiosError = code => Object.assign(new Error(code), {code});

function createMemoryStorage() {
  const values = new Map();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async key => values.delete(key),
  };
}

/** A restored store on stand-in services. Passing an earlier client's services is a restart. */
export async function createTestClient(overrides) {
  const services = {
    defaultServerUrl: 'https://portico.test',
    httpAdapter: vi.fn(async () => ({status: 200, data: {}})),
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    responseStorage: createMemoryStorage(),
    loadTranslations: language => ({en, es})[language],
    device: {getLanguage: () => 'en-GB'},
    notifier: {show: vi.fn(async () => true)},
    toast: {show: vi.fn()},
    crashReporter: {setUserId: vi.fn(), recordError: vi.fn()},
    ...overrides,
  };
  const store = createStore(services);
  await store.dispatch(restorePreferences());
  await store.dispatch(restoreSession());
  return {store, services};
}
