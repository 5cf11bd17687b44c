import {rm} from 'node:fs/promises';
import QRCode from 'qrcode';
import {listLivenessSamples, readFrames} from '../../../bench/evaluation/livenessSamples.js';
import {startMailbox} from '../../../dev/mailbox.js';
import {createInvitation, createOrganisation, signInAs} from '../../../test/factories/accounts.js';
import {createLocation} from '../../../test/factories/attendance.js';
import {createKiosk} from '../../../test/factories/gate.js';
import {listSecurityItems} from '../../../test/factories/security.js';
import {
  createApprovedVisit,
  getVisit,
  saveVisitorProfile,
  sendGovId,
} from '../../../test/factories/visits.js';
import {drawDocument} from '../../../test/idDocuments/drawDocument.js';
import {unwrapBody} from '../../../test/support/apiClient.js';
import {startServerProcess} from '../../../test/support/startServerProcess.js';
import {createTestDatabase} from '../../../test/support/testDatabase.js';
import {signInWithCode} from '../account/signInSteps.js';
import {CAPTURE_TIMEOUT_MS} from '../support/camera.js';
import {test as base, expect, pressDialogButton, setLocation} from '../support/index.js';
import {enterPin, expectKioskHeading, submitPairingCode} from '../support/kiosk.js';
import {CAMERA_VIDEO_PATH} from './playwright.config.js';
import {writeCameraVideo} from './writeCameraVideo.js';

const MINUTE_MS = 60_000;

const test = base.extend({
  workerServer: [
    async ({serverOptions}, use) => {
      const database = await createTestDatabase();
      const mailbox = await startMailbox();
      const server = await startServerProcess({
        databaseUrl: database.url,
        mailbox,
        ...serverOptions,
      });
      await use(server);
      await server.close();
      await mailbox.close();
      await database.drop();
    },
    {scope: 'worker'},
  ],
  server: ({workerServer}, use) => use(workerServer),
});

test.afterEach(() => rm(CAMERA_VIDEO_PATH, {force: true}));

/** The subjects that have printed photos, in the manifest's order. No sample is hand-picked. */
async function listSubjects() {
  const samples = await listLivenessSamples(process.env.EVALUATION_DATA_DIRECTORY);
  const prints = samples.filter(sample => sample.attackType === 'print');
  return [...new Set(prints.map(sample => sample.subjectId))].map(subjectId => ({
    liveSamples: samples.filter(sample => sample.isLive && sample.subjectId === subjectId),
    printSamples: prints.filter(sample => sample.subjectId === subjectId),
  }));
}

async function showSample(sample) {
  // A print moves far between a sample's frames, and a capture waits for 700 ms without movement.
  const holdSeconds = sample.isLive ? 0 : 1;
  await writeCameraVideo(CAMERA_VIDEO_PATH, await readFrames(sample), {holdSeconds});
}

function pressButton(page, name) {
  return page.getByRole('button', {name, exact: true}).click();
}

/** Waits for a capture's result, so that a wrong one fails at once and is named. */
async function expectResult(page, expectedTitle) {
  const heading = page.getByRole('alert').getByRole('heading');
  await heading.waitFor({timeout: CAPTURE_TIMEOUT_MS});
  expect(await heading.textContent()).toMatch(expectedTitle);
}

async function enrolSample(page, sample) {
  await showSample(sample);
  await pressButton(page, 'I agree');
  await pressButton(page, 'Start face scan');
  await expectResult(page, 'Face enrolled');
}

async function retryWithSample(page, sample) {
  await showSample(sample);
  await pressButton(page, 'Try again');
}

test('an employee checks in, and their printed photo and another person cannot', async ({
  page,
  server,
}) => {
  const [employee, otherPerson] = await listSubjects();
  const organisation = await createOrganisation(server);
  const invitation = await createInvitation(organisation);
  await setLocation(page, createLocation());

  await test.step('the employee signs in and enrols', async () => {
    await page.goto('/');
    await signInWithCode(page, server, invitation.email);
    await pressButton(page, 'Accept invitation');
    await enrolSample(page, employee.liveSamples[0]);
    await pressButton(page, 'Done');
  });

  // The refusals come first: for 30 minutes after a check-in the camera does not open.
  await test.step('their printed photo is a spoof', async () => {
    await showSample(employee.printSamples[0]);
    await page.getByRole('link', {name: 'Mark Attendance'}).click();
    await expectResult(page, 'Spoof detected');
  });

  await test.step('another person is refused', async () => {
    await retryWithSample(page, otherPerson.liveSamples[0]);
    await expectResult(page, 'Face not recognised');
  });

  await test.step('the employee checks in', async () => {
    await retryWithSample(page, employee.liveSamples[1]);
    await expectResult(page, /^Checked in \d\d:\d\d\sat North Office$/);
  });

  expect(await listSecurityItems(organisation, 'attempts')).toMatchObject([
    {outcome: 'mismatch'},
    {outcome: 'spoof', spoofReason: 'presentation_attack'},
  ]);
});

test('a visitor is allowed through the gate', async ({page, server, openPageAs}) => {
  const {liveSamples} = (await listSubjects())[2];
  const organisation = await createOrganisation(server);
  const visitor = await signInAs(server, undefined, {deviceId: 'visitor-laptop'});
  const {name} = await saveVisitorProfile(visitor);

  await test.step('the visitor enrols', async () => {
    await enrolSample(await openPageAs(visitor, '/face/enrol'), liveSamples[0]);
  });

  await test.step('an ID with their portrait is verified', async () => {
    const idNumber = '5207316448';
    const [portrait] = await readFrames(liveSamples[2]);
    const fields = [name, `5. ${idNumber}`, `4b. 18.01.${server.clock.now().getFullYear() + 5}`];
    const scan = await drawDocument({title: 'SPECIMEN DRIVING LICENCE', fields, portrait});
    const govId = await unwrapBody(
      sendGovId(visitor, {idType: 'driving_licence', idNumber, images: [scan]}),
    );
    expect(govId).toMatchObject({status: 'verified'});
  });

  const start = new Date(Date.now() + 20 * MINUTE_MS);
  const end = new Date(Date.now() + 80 * MINUTE_MS);
  const visit = await createApprovedVisit(server, organisation, {visitor, start, end});

  await test.step('the kiosk scans their card and their face', async () => {
    const {pairingCode} = await createKiosk(organisation, {cameraType: 'webcam'});
    await writeCameraVideo(CAMERA_VIDEO_PATH, [
      await QRCode.toBuffer(visit.qrPayload, {width: 480}),
    ]);
    // The kiosk reopens the camera after this request, which is when the face must be in view.
    await page.route('**/api/gate/scan', async route => {
      await showSample(liveSamples[1]);
      await route.continue();
    });
    await submitPairingCode(page, pairingCode);
    await expectKioskHeading(page, 'Temperature check');
  });

  await page.getByRole('button', {name: 'Guard: type temperature'}).click();
  await enterPin(page);
  await page.getByRole('textbox', {name: 'Temperature'}).fill('36.8');
  await pressDialogButton(page, 'Check entry');

  await expectKioskHeading(page, 'Allowed – meet host');
  expect(await getVisit(visitor, visit.id)).toMatchObject({status: 'checked_in'});
});
