import {createOrganisation} from '../../../test/factories/accounts.js';
import {createLocation, getAttendanceDay} from '../../../test/factories/attendance.js';
import {createEnrolledEmployee, FACE_RESULTS} from '../../../test/factories/face.js';
import {CAPTURE_TIMEOUT_MS, installCamera} from '../support/camera.js';
import {checkPage, expect, goOffline, setLocation, test} from '../support/index.js';

let employee;

test.beforeEach(async ({page, server, signIn}) => {
  employee = await createEnrolledEmployee(server, await createOrganisation(server));
  server.clock.setTime('2027-03-01T09:02Z');
  await installCamera(page);
  await setLocation(page, createLocation(24));
  await signIn(employee);
});

function pressMarkAttendance(page) {
  return page.getByRole('link', {name: 'Mark Attendance'}).click();
}

async function getTodayRecord() {
  return (await getAttendanceDay(employee, '2027-03-01')).record;
}

test('acceptance check 3: a printed photo shows Spoof detected and is not recorded', async ({
  page,
  server,
}) => {
  server.faceEngine.setResult(FACE_RESULTS.spoof);

  await pressMarkAttendance(page);

  await expect(page.getByText('Spoof detected')).toBeVisible({timeout: CAPTURE_TIMEOUT_MS});
  expect(await getTodayRecord()).toBeNull();
  const attempts = await server.database.queryRows(
    `SELECT liveness FROM face_attempts WHERE person_id = $1 AND purpose = 'attendance'`,
    [employee.id],
  );
  expect(attempts).toEqual([{liveness: 'spoof'}]);
});

test('acceptance check 4: a check-in at 09:02 sets inAt and a pass at 09:10 is refused', async ({
  page,
  server,
}) => {
  await pressMarkAttendance(page);
  await expect(page.getByText('Checked in 09:02 at North Office')).toBeVisible({
    timeout: CAPTURE_TIMEOUT_MS,
  });
  await checkPage(page, 'mark-result');
  await page.getByRole('link', {name: 'Done'}).click();
  server.clock.setTime('2027-03-01T09:10Z');

  await pressMarkAttendance(page);

  await expect(page.getByText('too early to check out. Try again in 22 minutes')).toBeVisible();
  expect(await getTodayRecord()).toMatchObject({
    inAt: '2027-03-01T09:02:00.000+00:00',
    outAt: null,
  });
});

test('acceptance check 5: 2 km from every site shows Outside site area', async ({page}) => {
  await setLocation(page, createLocation(2000));

  await pressMarkAttendance(page);

  await expect(page.getByRole('heading', {name: 'Outside site area'})).toBeVisible();
  await checkPage(page, 'mark-outside');
});

test('acceptance check 12: offline shows the no-connection message and records nothing', async ({
  page,
}) => {
  await goOffline(page);

  await pressMarkAttendance(page);

  await expect(page.getByText('No connection – attendance not recorded')).toBeVisible();
  expect(await getTodayRecord()).toBeNull();
});
