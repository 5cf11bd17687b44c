import axios from 'axios';
import {describe, expect, test} from 'vitest';
import {createEmployee, signInAs, SITE_LOCATION} from '../../../../test/factories/accounts.js';
import {listActivities} from '../../../../test/factories/activities.js';
import {getLeaveBalance, createTeam, listLeaveRequests} from '../../../../test/factories/leave.js';
import {createMemoryQueueStorage} from '../../../../test/support/memoryQueueStorage.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';
import {connectivityChanged} from '../network/networkSlice.js';
import {privacyApi} from '../privacy/privacyApi.js';
import {reloadPerson} from '../session/sessionApi.js';
import {serverUrlChanged} from '../session/sessionSlice.js';
import {endSession, startPersonSession} from '../session/sessionThunks.js';
import {createStore} from '../store/createStore.js';
import {addDeletionListener} from './addDeletionListener.js';
import {selectQueueItems} from './offlineSlice.js';
import {submitItem, syncQueue} from './queueThunks.js';

const server = setUpTestServer();
const sendOverHttp = axios.getAdapter('fetch');
const ACTIVITY = {kind: 'activity', values: {title: 'Fire drill', ...SITE_LOCATION, accuracyM: 10}};
const ACTIVITY_OUTSIDE_SITE = {...ACTIVITY, values: {...ACTIVITY.values, lat: 0}};

/** Starts a client against the real server. Reusing a `queueStorage` simulates a restart. */
async function startClient(
  person,
  {queueStorage = createMemoryQueueStorage(), httpAdapter = sendOverHttp} = {},
) {
  const {dispatch, getState} = createStore({
    queueStorage,
    httpAdapter,
    secureStorage: {async setItem() {}, async removeItem() {}},
    crashReporter: {setUserId() {}, recordError() {}},
  });
  const signIn = ({token, api, ...fields}) => dispatch(startPersonSession({token, person: fields}));
  dispatch(serverUrlChanged(server.url));
  dispatch(addDeletionListener());
  await signIn(person);
  return {dispatch, signIn, queueStorage, listItems: () => selectQueueItems(getState())};
}

async function submitOffline({dispatch}, ...items) {
  dispatch(connectivityChanged(false));
  for (const item of items) await dispatch(submitItem(item));
  dispatch(connectivityChanged(true));
}

async function createLeaveDraft(employee) {
  const {typeId} = await getLeaveBalance(employee);
  return {kind: 'leave', values: {typeId, from: '2027-03-15', to: '2027-03-17', halfDay: false}};
}

async function sendAndLoseReply(config) {
  await sendOverHttp(config);
  throw Object.assign(new Error('timeout exceeded'), {code: 'ECONNABORTED'});
}

describe('submitItem', () => {
  test('sends at once with a connection, without marking the activity as offline', async () => {
    const {employee} = await createTeam(server);
    const client = await startClient(employee);

    const result = await client.dispatch(submitItem(ACTIVITY));

    expect(result).toEqual({isQueued: false});
    expect(await listActivities(employee)).toMatchObject([{recordedOfflineAt: null}]);
  });

  test('rejects and queues nothing when the server refuses the first attempt', async () => {
    const {employee} = await createTeam(server);
    const client = await startClient(employee);

    const submission = client.dispatch(submitItem(ACTIVITY_OUTSIDE_SITE));

    await expect(submission).rejects.toMatchObject({code: 'OUTSIDE_GEOFENCE'});
    expect(await client.queueStorage.listItems()).toEqual([]);
  });

  test('rejects with QUEUE_STORAGE_FAILED when the item cannot be stored', async () => {
    const {employee} = await createTeam(server);
    const queueStorage = {
      ...createMemoryQueueStorage(),
      saveItem: () => Promise.reject(new Error('disk full')),
    };
    const client = await startClient(employee, {queueStorage});

    const submission = client.dispatch(submitItem(ACTIVITY));

    await expect(submission).rejects.toMatchObject({code: 'QUEUE_STORAGE_FAILED'});
  });
});

describe('syncQueue', () => {
  test('sends the items that were queued before a restart', async () => {
    const {employee} = await createTeam(server);
    const client = await startClient(employee);
    await submitOffline(client, ACTIVITY, await createLeaveDraft(employee));
    const restartedClient = await startClient(employee, {queueStorage: client.queueStorage});

    await restartedClient.dispatch(syncQueue());

    expect(await listActivities(employee)).toMatchObject([{recordedOfflineAt: expect.any(String)}]);
    expect(await listLeaveRequests(employee)).toHaveLength(1);
    expect(restartedClient.listItems()).toEqual([]);
  });

  test('keeps a refused item with its text and reason, and sends the next', async () => {
    const {employee} = await createTeam(server);
    const client = await startClient(employee);
    await submitOffline(client, ACTIVITY_OUTSIDE_SITE, ACTIVITY);

    const sentCount = await client.dispatch(syncQueue());

    expect(sentCount).toBe(1);
    expect(client.listItems()).toMatchObject([
      {values: {title: 'Fire drill'}, error: {code: 'OUTSIDE_GEOFENCE'}},
    ]);
  });

  test('never sends a refused item again', async () => {
    const {admin, employee, organisation} = await createTeam(server);
    const client = await startClient(employee);
    await submitOffline(client, ACTIVITY_OUTSIDE_SITE);
    await client.dispatch(syncQueue());
    await admin.api.put(`/sites/${organisation.site.id}`, {...organisation.site, lat: 0});

    await client.dispatch(syncQueue());

    expect(await listActivities(employee)).toEqual([]);
  });

  test.each([401, 408, 429, 500, 503])('keeps an item waiting after status %i', async status => {
    const {employee} = await createTeam(server);
    const client = await startClient(employee, {
      httpAdapter: async () => ({status, data: {}, headers: {}}),
    });
    await submitOffline(client, ACTIVITY);

    await client.dispatch(syncQueue());

    expect(await client.queueStorage.listItems()).toMatchObject([{error: null}]);
  });

  test('sends an item after its expired session is renewed', async () => {
    const {employee} = await createTeam(server);
    const client = await startClient(employee);
    await submitOffline(client, ACTIVITY);
    await employee.api.post('/auth/sign-out');
    expect(await client.dispatch(syncQueue())).toBe(0);

    await client.signIn(await signInAs(server, employee.email));

    expect(await client.dispatch(syncQueue())).toBe(1);
  });

  test("neither shows nor sends another account's items", async () => {
    const {organisation, employee} = await createTeam(server);
    const colleague = await createEmployee(server, organisation);
    const client = await startClient(employee);
    await submitOffline(client, ACTIVITY);
    client.dispatch(endSession());
    await client.signIn(colleague);

    await client.dispatch(syncQueue());

    expect(client.listItems()).toEqual([]);
    expect(await listActivities(colleague)).toEqual([]);
  });
});

describe.each([
  ['an activity', async () => ACTIVITY, listActivities],
  ['a leave draft', createLeaveDraft, listLeaveRequests],
])('%s arrives exactly once', (_description, createItem, listRecords) => {
  async function expectOneRecordAfterRestart(employee, {queueStorage}) {
    const restartedClient = await startClient(employee, {queueStorage});

    expect(await restartedClient.dispatch(syncQueue())).toBe(1);
    expect(await listRecords(employee)).toHaveLength(1);
    expect(await queueStorage.listItems()).toEqual([]);
  }

  test('when the reply is lost after the commit', async () => {
    const {employee} = await createTeam(server);
    const client = await startClient(employee, {httpAdapter: sendAndLoseReply});

    await client.dispatch(submitItem(await createItem(employee)));

    expect(await listRecords(employee)).toHaveLength(1);
    await expectOneRecordAfterRestart(employee, client);
  });

  test('when the app is killed while it waits for the reply', async () => {
    const {employee} = await createTeam(server);
    const sendAndNeverReturn = config => sendOverHttp(config).then(() => new Promise(() => {}));
    const client = await startClient(employee, {httpAdapter: sendAndNeverReturn});
    await submitOffline(client, await createItem(employee));

    client.dispatch(syncQueue());

    await expect.poll(() => listRecords(employee)).toHaveLength(1);
    await expectOneRecordAfterRestart(employee, client);
  });

  test('when two browser tabs sync at once', async () => {
    const {employee} = await createTeam(server);
    const firstTab = await startClient(employee);
    const secondTab = await startClient(employee, {queueStorage: firstTab.queueStorage});
    await submitOffline(firstTab, await createItem(employee));

    await Promise.all([firstTab.dispatch(syncQueue()), secondTab.dispatch(syncQueue())]);

    expect(await listRecords(employee)).toHaveLength(1);
    expect(await firstTab.queueStorage.listItems()).toEqual([]);
  });
});

describe('a deletion request', () => {
  const requestDeletion = ({dispatch}) =>
    dispatch(privacyApi.endpoints.requestAccountDeletion.initiate()).unwrap();

  test("removes its owner's items from the device, and nobody else's", async () => {
    const {employee, manager} = await createTeam(server);
    const managerClient = await startClient(manager);
    const client = await startClient(employee, {queueStorage: managerClient.queueStorage});
    await submitOffline(managerClient, ACTIVITY);
    await submitOffline(client, ACTIVITY);

    await requestDeletion(client);

    await expect.poll(client.queueStorage.listItems).toMatchObject([{personId: manager.id}]);
  });

  test('removes the items on another device once it is carried out', async () => {
    const {admin, employee} = await createTeam(server);
    const client = await startClient(employee);
    const {body: request} = await employee.api.post('/me/deletion-request');
    await client.dispatch(reloadPerson());
    await submitOffline(client, ACTIVITY);
    await admin.api.post(`/deletion-requests/${request.id}/confirm`);

    await client.dispatch(syncQueue());

    await expect.poll(client.queueStorage.listItems).toEqual([]);
  });
});
