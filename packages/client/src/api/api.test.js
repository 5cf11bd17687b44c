import {beforeEach, describe, expect, test} from 'vitest';
import {createAxiosError, createTestClient, EMPLOYEE} from '../../test/createTestClient.js';
import {endSession, selectAccountStage, startPersonSession} from '../session/index.js';
import {STORAGE_KEYS} from '../storage/index.js';
import {MAX_CACHED_RESPONSE_COUNT} from './createResponseCache.js';
import {api} from './index.js';

const {endpoints} = api.injectEndpoints({
  endpoints: build => ({
    read: build.query({query: request => request}),
    readPersistent: build.query({query: url => ({url}), extraOptions: {persist: true}}),
    write: build.mutation({query: request => ({method: 'POST', ...request})}),
  }),
});

const WRITE = {url: '/sites', body: {name: 'North Office'}};
const NETWORK_ERROR = createAxiosError('ERR_NETWORK');

let store;
let services;

const sendRead = request => store.dispatch(endpoints.read.initiate(request));
const sendPersistentRead = url => store.dispatch(endpoints.readPersistent.initiate(url));
const sendWrite = request => store.dispatch(endpoints.write.initiate(request));
const listConfigs = () => services.httpAdapter.mock.calls.map(([config]) => config);
const listKeys = () => listConfigs().map(config => config.headers.get('Idempotency-Key'));

async function restartOffline() {
  services.httpAdapter.mockRejectedValue(NETWORK_ERROR);
  ({store} = await createTestClient(services));
}

beforeEach(async () => {
  ({store, services} = await createTestClient());
  await store.dispatch(startPersonSession({token: 'token-1', person: EMPLOYEE}));
});

describe('requests', () => {
  test('carries the bearer token and a 15 s timeout', async () => {
    await sendRead({url: '/sites'});

    expect(listConfigs()[0]).toMatchObject({
      baseURL: 'https://portico.test/api',
      timeout: 15000,
      headers: {Authorization: 'Bearer token-1'},
    });
  });

  test('drops blank params and keeps false and 0', async () => {
    await sendRead({url: '/sites', params: {search: '', siteId: null, active: false, level: 0}});

    expect(listConfigs()[0].params).toEqual({active: false, level: 0});
  });

  test('repeats a multipart field for each array element', async () => {
    await sendWrite({
      url: '/face/enrol',
      form: {frames: [new Blob(['a']), new Blob(['b'])], lat: 0},
    });

    expect([...listConfigs()[0].data.keys()]).toEqual(['frames', 'frames', 'lat']);
  });
});

describe('errors', () => {
  test.each([
    ['ERR_NETWORK', 'NO_CONNECTION'],
    ['ECONNABORTED', 'TIMEOUT'],
  ])('maps the axios code %s to %s', async (axiosCode, expectedCode) => {
    services.httpAdapter.mockRejectedValue(createAxiosError(axiosCode));

    expect((await sendWrite(WRITE)).error.code).toBe(expectedCode);
  });

  test.each([
    [200, 'NO_CONNECTION'],
    [413, 'PAYLOAD_TOO_LARGE'],
    [502, 'NO_CONNECTION'],
    [504, 'TIMEOUT'],
  ])('maps an HTML reply with status %i to %s', async (status, expectedCode) => {
    services.httpAdapter.mockResolvedValue({status, data: '<html></html>'});

    expect((await sendWrite(WRITE)).error.code).toBe(expectedCode);
  });

  test('ends the session as expired on a 401', async () => {
    services.httpAdapter.mockResolvedValue({status: 401, data: {error: {code: 'UNAUTHENTICATED'}}});

    await sendWrite(WRITE);

    expect(store.getState().session).toMatchObject({credentials: null, isExpired: true});
  });

  test('ignores a 401 that answers an earlier session', async () => {
    services.httpAdapter.mockImplementation(async () => {
      await store.dispatch(startPersonSession({token: 'token-2', person: EMPLOYEE}));
      return {status: 401, data: {}};
    });

    await sendWrite(WRITE);

    expect(selectAccountStage(store.getState())).toBe('employee');
  });
});

describe('Idempotency-Key', () => {
  test.each([
    ['a timeout', () => Promise.reject(createAxiosError('ECONNABORTED'))],
    ['a lost connection', () => Promise.reject(NETWORK_ERROR)],
    ['a 500', async () => ({status: 500, data: {}})],
  ])('is reused after %s', async (_description, adapter) => {
    services.httpAdapter.mockImplementationOnce(adapter);

    await sendWrite(WRITE);
    await sendWrite(WRITE);

    expect(listKeys()).toEqual([expect.any(String), listKeys()[0]]);
  });

  test.each([200, 422])('is new after a %i', async status => {
    services.httpAdapter.mockResolvedValueOnce({status, data: {}});

    await sendWrite(WRITE);
    await sendWrite(WRITE);

    expect(new Set(listKeys()).size).toBe(2);
  });

  test('is new when the retry has another file', async () => {
    services.httpAdapter.mockRejectedValueOnce(NETWORK_ERROR);

    await sendWrite({url: '/face/enrol', form: {frames: new Blob(['a'])}});
    await sendWrite({url: '/face/enrol', form: {frames: new Blob(['b'])}});

    expect(new Set(listKeys()).size).toBe(2);
  });

  test('is new after another write to the resource', async () => {
    services.httpAdapter.mockRejectedValueOnce(NETWORK_ERROR);

    await sendWrite({url: '/employees/1/deactivate'});
    await sendWrite({url: '/employees/1/reactivate'});
    await sendWrite({url: '/employees/1/deactivate'});

    expect(new Set(listKeys()).size).toBe(3);
  });

  test('is the idempotencyKey of the request when it has one', async () => {
    await sendWrite({...WRITE, idempotencyKey: 'queued-item-1'});

    expect(listKeys()).toEqual(['queued-item-1']);
  });
});

describe('persisted replies', () => {
  beforeEach(() => {
    services.httpAdapter.mockResolvedValue({status: 200, data: {qrPayload: 'signed'}});
  });

  test('answer after a restart without a connection', async () => {
    await sendPersistentRead('/visits/1');

    await restartOffline();

    expect((await sendPersistentRead('/visits/1')).data).toEqual({qrPayload: 'signed'});
  });

  test('shorten the timeout of a first load but not of a refetch', async () => {
    await sendPersistentRead('/visits/1');
    await restartOffline();

    const query = sendPersistentRead('/visits/1');
    await query;
    await query.refetch();

    expect(listConfigs().map(config => config.timeout)).toEqual([15000, 4000, 15000]);
  });

  test('exclude an endpoint without the persist option', async () => {
    await sendRead({url: '/gov-ids/1'});

    expect(await services.responseStorage.getItem(STORAGE_KEYS.responses)).not.toContain('signed');
  });

  test('do not replace a refusal by the server', async () => {
    await sendPersistentRead('/visits/1');
    await restartOffline();

    services.httpAdapter.mockResolvedValue({status: 404, data: {error: {code: 'NOT_FOUND'}}});

    expect((await sendPersistentRead('/visits/1')).error.code).toBe('NOT_FOUND');
  });

  test('are removed when the session ends', async () => {
    await sendPersistentRead('/visits/1');

    store.dispatch(endSession());

    await expect.poll(() => services.responseStorage.getItem(STORAGE_KEYS.responses)).toBeNull();
  });

  test('lose the oldest entry beyond the limit', async () => {
    for (let index = 0; index <= MAX_CACHED_RESPONSE_COUNT; index += 1) {
      await sendPersistentRead(`/visits/${index}`);
    }

    await restartOffline();

    expect((await sendPersistentRead('/visits/0')).error.code).toBe('NO_CONNECTION');
  });

  test('keep the person beyond the limit', async () => {
    for (let index = 0; index <= MAX_CACHED_RESPONSE_COUNT; index += 1) {
      await sendPersistentRead(`/visits/${index}`);
    }

    await restartOffline();

    expect(selectAccountStage(store.getState())).toBe('employee');
  });
});
