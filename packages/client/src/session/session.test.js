import {describe, expect, test} from 'vitest';
import {createAxiosError, createTestClient, EMPLOYEE} from '../../test/createTestClient.js';
import {getAccountStage} from './accountStage.js';
import {
  selectAccountStage,
  selectDeviceId,
  selectKioskSession,
  selectPerson,
  setPerson,
  signOut,
  startKioskSession,
  startPersonSession,
} from './index.js';
import {selectEntryScreen} from './sessionSlice.js';

const INVITATIONS = [{id: 'invitation-1'}];
const NEW_PERSON = {...EMPLOYEE, kind: null};
const VISITOR = {...EMPLOYEE, kind: 'visitor'};
const INVITEE = {...NEW_PERSON, invitations: INVITATIONS};

async function createSignedInClient(person = EMPLOYEE) {
  const client = await createTestClient();
  await client.store.dispatch(startPersonSession({token: 'token-1', person}));
  return client;
}

async function getStateAfterRestart({services}) {
  return (await createTestClient(services)).store.getState();
}

describe('getAccountStage', () => {
  const session = {isRestored: true, credentials: {kind: 'person'}};

  test.each([
    ['a new account', 'choosePath', NEW_PERSON],
    ['an invited account', 'invitation', INVITEE],
    ['a visitor', 'visitor', VISITOR],
    ['an invited visitor', 'invitation', {...VISITOR, invitations: INVITATIONS}],
    ['an employee invited elsewhere', 'employee', {...EMPLOYEE, invitations: INVITATIONS}],
    ['an inactive employee', 'deactivated', {...EMPLOYEE, active: false}],
  ])('puts %s in the stage %s', (_description, expectedStage, person) => {
    expect(getAccountStage({session, person})).toBe(expectedStage);
  });
});

describe('entry screen', () => {
  test.each([
    ['Setup', 'creating an organisation', NEW_PERSON, EMPLOYEE],
    ['FaceEnrolment', 'accepting an invitation', INVITEE, EMPLOYEE],
    ['FaceEnrolment', 'saving a first visitor profile', NEW_PERSON, VISITOR],
    [null, 'an ordinary sign-in', EMPLOYEE, EMPLOYEE],
  ])('is %s after %s', async (expectedScreen, _description, personBefore, personAfter) => {
    const {store} = await createSignedInClient(personBefore);

    store.dispatch(setPerson(personAfter));

    expect(selectEntryScreen(store.getState())).toBe(expectedScreen);
  });
});

describe('after a restart', () => {
  test('has the person without a request', async () => {
    const client = await createSignedInClient();

    expect(selectPerson(await getStateAfterRestart(client))).toEqual(EMPLOYEE);
    expect(client.services.httpAdapter).not.toHaveBeenCalled();
  });

  test('has the kiosk session', async () => {
    const client = await createTestClient();
    await client.store.dispatch(startKioskSession({token: 'kiosk-1', siteName: 'North Office'}));

    expect(selectKioskSession(await getStateAfterRestart(client)).siteName).toBe('North Office');
  });

  test('has the same deviceId', async () => {
    const client = await createTestClient();

    expect(selectDeviceId(await getStateAfterRestart(client))).toBe(
      selectDeviceId(client.store.getState()),
    );
  });

  test('is signed out when the keystore is unreadable', async () => {
    const secureStorage = {getItem: () => Promise.reject(new Error('key was invalidated'))};

    const {store} = await createTestClient({secureStorage});

    expect(selectAccountStage(store.getState())).toBe('signedOut');
  });

  test('is signed out when sign-out had no connection', async () => {
    const client = await createSignedInClient();
    client.services.httpAdapter.mockRejectedValue(createAxiosError('ERR_NETWORK'));

    client.store.dispatch(signOut());

    expect(selectAccountStage(await getStateAfterRestart(client))).toBe('signedOut');
  });
});

test('gives the crash reporter the person id only while signed in', async () => {
  const {store, services} = await createSignedInClient();

  store.dispatch(signOut());

  expect(services.crashReporter.setUserId.mock.calls).toEqual([[EMPLOYEE.id], [null]]);
});
