import {createOrganisation} from '../../../test/factories/accounts.js';
import {createLocation, markAttendance, recordShift} from '../../../test/factories/attendance.js';
import {createAttendanceHistory} from '../../../test/factories/attendanceHistory.js';
import {createEnrolledEmployee, enrolFace} from '../../../test/factories/face.js';
import {createApprovedVisit} from '../../../test/factories/visits.js';
import {CAPTURE_TIMEOUT_MS, installCamera} from '../support/camera.js';
import {checkPage, expect, setLocation, test, waitForSocket} from '../support/index.js';

test('Home shows a check-in from another device without a reload', async ({
  page,
  server,
  signIn,
}) => {
  const {organisation, employee} = await createAttendanceHistory(server);
  await createApprovedVisit(server, organisation, {
    host: employee,
    start: '2027-03-17T15:30Z',
    end: '2027-03-17T16:30Z',
  });
  await Promise.all([waitForSocket(page), signIn(employee)]);
  await expect(page.getByText('Not in')).toBeVisible();

  await markAttendance(employee);

  await expect(page.getByText('In at North Office')).toBeVisible();
  await checkPage(page, 'home');
});

test('Home leads the admin of a new organisation to the setup steps', async ({
  page,
  server,
  signIn,
}) => {
  const {admin} = await createOrganisation(server, {hasSite: false});

  await signIn(admin);

  await expect(page.getByRole('link', {name: 'Continue setup'})).toHaveAttribute(
    'href',
    '/admin/setup',
  );
  await checkPage(page, 'home-new');
});

test("Mark Attendance ends yesterday's shift when asked to", async ({page, server, signIn}) => {
  const employee = await createEnrolledEmployee(server, await createOrganisation(server));
  await recordShift(server, employee, '2027-03-01T22:00Z');
  server.clock.setTime('2027-03-02T06:00Z');
  await installCamera(page);
  await setLocation(page, createLocation());
  await signIn(employee, '/attendance/mark');
  await expect(page.getByRole('button', {name: 'Start today'})).toBeVisible();
  await checkPage(page, 'mark-choice');

  await page.getByRole('button', {name: 'End yesterday’s shift'}).click();

  await expect(page.getByText('You worked 8h 00m')).toBeVisible({timeout: CAPTURE_TIMEOUT_MS});
});

test('Mark Attendance says how to allow a denied location', async ({page, server, signIn}) => {
  const employee = await createEnrolledEmployee(server, await createOrganisation(server));
  // Granting an empty list denies every permission.
  await page.context().grantPermissions([]);

  await signIn(employee, '/attendance/mark');

  await expect(page.getByText('next to the address bar')).toBeVisible();
  await checkPage(page, 'mark-denied');
});

test('Mark Attendance offers an admin without a site to add one', async ({
  page,
  server,
  signIn,
}) => {
  const {admin} = await createOrganisation(server, {hasSite: false});
  await enrolFace(admin);
  await setLocation(page, createLocation());
  await signIn(admin);
  await page.getByRole('link', {name: 'Mark Attendance'}).click();

  await page.getByRole('link', {name: 'Add site'}).click();

  await expect(page).toHaveURL(/admin\/sites/);
});
