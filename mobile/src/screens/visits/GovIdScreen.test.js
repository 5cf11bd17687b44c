import {screen} from '@testing-library/react-native';
import DocumentScanner from 'react-native-document-scanner-plugin';
import {createOrganisation} from '../../../../test/factories/accounts.js';
import {bookVisit, createVisitor, sendIdReview} from '../../../../test/factories/visits.js';
import {NETWORK_ERROR} from '../../../../test/fakeServer/axiosAdapter.js';
import {
  createFakeServer,
  denyPermission,
  deviceState,
  pressButton,
  pressByRole,
  renderApp,
  typeInto,
} from '../../../test/index.js';

async function renderIdForm() {
  const server = createFakeServer();
  await renderApp({server, person: await createVisitor(server, {idStatus: null}), screen: 'GovId'});
  await typeInto('Document number', 'L898902C3');
  return server;
}

async function submitPassport() {
  await pressButton('Scan: Photo page');
  await pressButton('Verify my ID');
}

test.each([
  ['verified', 'ID verified', 'Book a visit'],
  ['manual_review', 'Your ID needs a manual review', 'Book a visit'],
  ['failed', 'ID check failed', 'Scan again'],
])('a %s ID shows its status and the next step', async (status, title, nextStep) => {
  const server = await renderIdForm();
  server.idVerifier.setResult({status});

  await submitPassport();

  expect(screen.getByRole('heading', {name: title})).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: nextStep})).toBeOnTheScreen();
});

test('accepts a picture from the photo library in place of a scan', async () => {
  await renderIdForm();
  deviceState.pickedFile = {path: '/cache/passport.jpg', mime: 'image/jpeg'};

  await pressButton('Choose a file: Photo page');
  await pressButton('Verify my ID');

  expect(screen.getByRole('heading', {name: 'ID verified'})).toBeOnTheScreen();
});

test('a national ID card needs both sides', async () => {
  const server = await renderIdForm();
  await pressByRole('radio', 'National ID card');

  await pressButton('Scan: Front');
  await pressButton('Verify my ID');

  expect(screen.getByText('Add a picture of this side')).toBeOnTheScreen();
  expect(server.listRequests('POST /me/gov-id')).toEqual([]);
});

test('an unsent scan is only in the cache directory, which is not backed up', async () => {
  await renderIdForm();

  await pressButton('Scan: Photo page');

  expect([...deviceState.files.keys()]).toEqual([expect.stringMatching(/^\/cache\//)]);
});

test('no scan stays on the phone after a retake and the check', async () => {
  await renderIdForm();

  await pressButton('Scan: Photo page');
  await pressButton('Retake: Photo page');
  await pressButton('Verify my ID');

  expect([...deviceState.files.keys()]).toEqual([]);
});

test('a failed upload keeps the number and the scan', async () => {
  const server = await renderIdForm();
  server.stubRoute('POST /me/gov-id', NETWORK_ERROR);

  await submitPassport();

  expect(screen.getByLabelText('Document number')).toHaveDisplayValue('L898902C3');
  expect(screen.getByText('Scanned')).toBeOnTheScreen();
});

test('cancelling a retake keeps the first scan', async () => {
  await renderIdForm();
  await pressButton('Scan: Photo page');
  DocumentScanner.scanDocument.mockResolvedValueOnce({status: 'cancel'});

  await pressButton('Retake: Photo page');

  expect(screen.getByText('Scanned')).toBeOnTheScreen();
});

test('a denied camera offers the system settings', async () => {
  denyPermission('camera');
  await renderIdForm();

  await pressButton('Scan: Photo page');

  expect(screen.getByRole('button', {name: 'Open settings'})).toBeOnTheScreen();
});

test("a rejected ID shows the reviewer's reason", async () => {
  const server = createFakeServer();
  const organisation = await createOrganisation(server);
  const visitor = await createVisitor(server, {idStatus: 'manual_review'});
  await bookVisit(visitor, organisation);
  await sendIdReview(organisation, visitor, {decision: 'failed', comment: 'The photo is covered'});

  await renderApp({server, person: visitor, screen: 'GovId'});

  expect(screen.getByText('The photo is covered')).toBeOnTheScreen();
});
