import {ApiError} from '@portico/domain/errors';
import {screen} from '@testing-library/react-native';
import {SILHOUETTE_JPEG} from '../../../../../dev/standIns/silhouetteJpeg.js';
import {buildSinglePage} from '../../../../../test/fakeServer/records.js';
import {pressButton, pressByRole, pressTab, setUpOrganisation} from '../../../../test/index.js';

const PHOTO = `data:image/jpeg;base64,${SILHOUETTE_JPEG.toString('base64')}`;
const TIME = '2027-03-01T08:41:00.000Z';
const PERSON = {personId: 'person-1', personName: 'Arjun Rao', personKind: 'employee'};
const SPOOF = {
  ...PERSON,
  id: 'attempt-1',
  purpose: 'attendance',
  outcome: 'spoof',
  spoofReason: 'presentation_attack',
  livenessScore: 0.04,
  matchScore: 0.95,
  at: TIME,
};
const MISMATCH = {
  ...SPOOF,
  id: 'attempt-2',
  personName: 'María de los Ángeles Fernández de Córdoba y Montenegro Ruiz',
  purpose: 'gate',
  outcome: 'mismatch',
};
const LISTS = {
  attempts: [SPOOF, MISMATCH],
  locks: [{...PERSON, lockedAt: TIME, latestAttemptId: SPOOF.id}],
  duplicates: [
    {
      ...PERSON,
      id: 'duplicate-1',
      portrait: PHOTO,
      originalPersonName: 'Kiran Rao',
      originalPortrait: PHOTO,
      matchScore: 0.91,
      enrolledAt: TIME,
    },
  ],
  webcams: [
    {...PERSON, id: 'webcam-1', label: 'HD Pro Webcam C920', status: 'pending', requestedAt: TIME},
  ],
  'reset-requests': [{...PERSON, faceStatus: 'enrolled', requestedAt: TIME}],
};

async function openSecurity(tab, {isEmpty = false} = {}) {
  const {server, renderAsAdmin} = await setUpOrganisation();
  for (const [name, items] of Object.entries(LISTS)) {
    server.stubRoute(`GET /security/${name}`, buildSinglePage(isEmpty ? [] : items));
  }
  if (!isEmpty) {
    server.stubRoute('GET /security/summary', {
      lockCount: 1,
      duplicateCount: 1,
      webcamCount: 1,
      resetRequestCount: 1,
      idReviewCount: 0,
    });
  }
  server.stubRoute('GET /security/attempts/:id', {...SPOOF, frame: PHOTO, portrait: PHOTO});
  await renderAsAdmin('Security', {tab});
  return server;
}

test.each([
  ['attempts', 'No failed attempts'],
  ['locks', 'Nobody is locked'],
  ['duplicates', 'No duplicates to review'],
  ['webcams', 'No webcams here'],
  ['resets', 'No requests'],
])('explains an empty %s tab', async (tab, title) => {
  await openSecurity(tab, {isEmpty: true});

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test.each([
  ['Attempts', /^Gate · /],
  ['Locked faces', /^Employee · /],
  ['Duplicates', /^91% match · /],
  ['Webcams', /^HD Pro Webcam C920 · /],
  ['Re-enrolment', /^Face enrolled · /],
])('lists the items of the %s tab', async (tabName, subtitle) => {
  await openSecurity();

  await pressTab(new RegExp(tabName));

  expect(await screen.findByText(subtitle)).toBeOnTheScreen();
});

test('filters attempts by outcome', async () => {
  const server = await openSecurity('attempts');

  await pressByRole('radio', 'No match');

  expect(server.listRequests('GET /security/attempts').at(-1).query).toEqual({outcome: 'mismatch'});
});

test("shows an attempt's frame beside the portrait, with its scores", async () => {
  await openSecurity('attempts');

  await pressButton(/Arjun Rao/);

  expect(await screen.findByLabelText('This attempt')).toBeOnTheScreen();
  expect(screen.getByLabelText('Enrolled portrait')).toBeOnTheScreen();
  expect(screen.getByText('4% (needs 50%)')).toBeOnTheScreen();
});

test('shows the latest failed attempt before an unlock', async () => {
  await openSecurity('locks');

  await pressButton('Unlock: Arjun Rao');

  expect(await screen.findByLabelText('This attempt')).toBeOnTheScreen();
});

test('says when the frame has been deleted', async () => {
  const server = await openSecurity('attempts');
  server.stubRoute('GET /security/attempts/:id', {...SPOOF, frame: null, portrait: PHOTO});

  await pressButton(/Arjun Rao/);

  expect(await screen.findByText('Deleted after 30 days')).toBeOnTheScreen();
});

test.each([
  ['locks', 'Unlock', 'DELETE /security/locks/person-1', {}],
  ['duplicates', 'Allow', 'POST /security/duplicates/duplicate-1/decision', {decision: 'allowed'}],
  ['duplicates', 'Refuse', 'POST /security/duplicates/duplicate-1/decision', {decision: 'refused'}],
  ['webcams', 'Allow', 'POST /security/webcams/webcam-1/decision', {decision: 'allowed'}],
  ['webcams', 'Refuse', 'POST /security/webcams/webcam-1/decision', {decision: 'refused'}],
  ['resets', 'Reset face', 'POST /security/employees/person-1/reset', {}],
  ['resets', 'Refuse', 'DELETE /security/reset-requests/person-1', {}],
])('sends the %s decision "%s" after confirmation', async (tab, label, route, body) => {
  const server = await openSecurity(tab);
  server.stubRoute(route, undefined);

  await pressButton(`${label}: Arjun Rao`);
  await pressButton(label);

  expect(server.listRequests(route)).toMatchObject([{body}]);
});

test('keeps the confirmation open with the reason for a refusal', async () => {
  const server = await openSecurity('resets');
  server.stubRoute(
    'POST /security/employees/:id/reset',
    new ApiError('OWN_SECURITY_DECISION', 'another admin must decide'),
  );

  await pressButton('Reset an employee’s face');
  await pressButton(/Meera Nair/);
  await pressButton('Reset face');

  expect(await screen.findByText(/another admin must decide it/)).toBeOnTheScreen();
});
