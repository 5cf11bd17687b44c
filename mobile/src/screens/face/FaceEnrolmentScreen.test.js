import {MAX_DAILY_ENROLMENT_TRIES} from '@portico/domain/face';
import {screen} from '@testing-library/react-native';
import {createEmployee, reloadPerson} from '../../../../test/factories/accounts.js';
import {
  createEnrolledEmployee,
  enrolFace,
  FACE_RESULTS,
  grantConsent,
  submitEnrolment,
} from '../../../../test/factories/face.js';
import {lockFace} from '../../../../test/factories/security.js';
import {createVisitor} from '../../../../test/factories/visits.js';
import {completeFaceCapture, getActiveCamera} from '../../../test/faceCamera.js';
import {
  getCurrentScreenName,
  pressButton,
  renderApp,
  setUpOrganisation,
} from '../../../test/index.js';

let server;
let organisation;
let employee;

const openEnrolment = (person = employee) => renderApp({server, person, screen: 'FaceEnrolment'});

async function scanFace() {
  await pressButton('Start face scan');
  await completeFaceCapture();
}

async function failEnrolments(count) {
  await grantConsent(employee);
  server.faceEngine.setResult(FACE_RESULTS.tooDark);
  for (let index = 0; index < count; index++) await submitEnrolment(employee);
}

beforeEach(async () => {
  ({server, organisation} = await setUpOrganisation());
  employee = await createEmployee(server, organisation);
});

test('asks for consent before the camera opens', async () => {
  await openEnrolment();

  expect(screen.getByText('What is stored')).toBeOnTheScreen();
  expect(getActiveCamera()).toBeNull();
});

test('shows how to get ready after consent', async () => {
  await openEnrolment();

  await pressButton('I agree');

  expect(await screen.findByText('Get ready')).toBeOnTheScreen();
});

test('explains the path without biometrics after a refusal', async () => {
  await openEnrolment();

  await pressButton('Continue without face checks');

  expect(await screen.findByText(/who will record your times/)).toBeOnTheScreen();
  expect((await reloadPerson(employee)).face.consentStatus).toBe('declined');
});

test('declares a phone camera and confirms the enrolment', async () => {
  await grantConsent(employee);
  await openEnrolment();

  await scanFace();

  expect(await screen.findByText('Face enrolled')).toBeOnTheScreen();
  expect(server.listRequests('POST /face/enrol')[0].body.cameraType).toBe('phone');
});

test('says that a duplicate waits for an admin', async () => {
  server.faceEngine.setResult({faceName: 'twin'});
  await createEnrolledEmployee(server, organisation);
  await grantConsent(employee);
  await openEnrolment();

  await scanFace();

  expect(await screen.findByText('Waiting for an admin')).toBeOnTheScreen();
});

test("offers no retry after the day's last try", async () => {
  await failEnrolments(MAX_DAILY_ENROLMENT_TRIES - 1);
  await openEnrolment();

  await scanFace();

  expect(await screen.findByText('That was your last try for today.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Try again'})).toBeNull();
});

test('says when to come back once the daily limit is reached', async () => {
  await failEnrolments(MAX_DAILY_ENROLMENT_TRIES);

  await openEnrolment();

  expect(screen.getByText(/You can try again from \d Mar 2027/)).toBeOnTheScreen();
});

test('tells a locked employee that an admin can unlock them', async () => {
  await lockFace(server, await enrolFace(employee));

  await openEnrolment();

  expect(screen.getByText('Face check locked')).toBeOnTheScreen();
});

describe('after withdrawal', () => {
  beforeEach(async () => {
    await enrolFace(employee);
    await employee.api.delete('/me/consent');
  });

  test('requires a reset', async () => {
    await openEnrolment();

    await pressButton('I agree');

    expect(await screen.findByText('An admin needs to allow this')).toBeOnTheScreen();
  });

  test('sends a reset request', async () => {
    await grantConsent(employee);
    await openEnrolment();

    await pressButton('Ask to enrol again');

    expect(await screen.findByText('Request sent')).toBeOnTheScreen();
  });
});

describe('a visitor', () => {
  test('continues to their ID', async () => {
    await openEnrolment(await createVisitor(server, {hasFace: false, idStatus: null}));
    await pressButton('I agree');
    await scanFace();

    await pressButton('Continue');

    expect(getCurrentScreenName()).toBe('GovId');
  });

  test('is warned before replacing their face', async () => {
    await openEnrolment(await createVisitor(server));

    expect(screen.getByText(/This replaces your enrolled face/)).toBeOnTheScreen();
  });
});
