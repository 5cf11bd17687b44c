import {createOrganisation} from '../../../test/factories/accounts.js';
import {markAttendance} from '../../../test/factories/attendance.js';
import {createAttendanceHistory} from '../../../test/factories/attendanceHistory.js';
import {FACE_RESULTS} from '../../../test/factories/face.js';
import {createApprovedVisit} from '../../../test/factories/visits.js';
import {checkPage, expect, test, waitForSocket} from '../support/index.js';

test('counts a check-in without a reload', async ({page, server, signIn}) => {
  const {admin, employee} = await createAttendanceHistory(server);
  await Promise.all([waitForSocket(page), signIn(admin, '/admin')]);
  await expect(page.getByText('2 not in yet')).toBeVisible();

  await markAttendance(employee);

  await expect(page.getByText('1 not in yet')).toBeVisible();
});

test('shows a spoof attempt and the gate activity', async ({page, server, signIn}) => {
  const {organisation, admin, employee} = await createAttendanceHistory(server);
  const visit = await createApprovedVisit(server, organisation, {
    start: '2027-03-17T09:15Z',
    end: '2027-03-17T10:00Z',
  });
  await admin.api.post(`/visits/${visit.id}/manual-check-in`, {comment: 'Phone out of battery'});
  server.faceEngine.setResult(FACE_RESULTS.spoof);
  await markAttendance(employee);

  await signIn(admin, '/admin');

  await expect(page.getByRole('link', {name: '1 spoof attempt', exact: true})).toHaveAttribute(
    'href',
    '/admin/security/attempts',
  );
  await expect(page.getByRole('row', {name: /Daniel Okafor/})).toBeVisible();
  await checkPage(page, 'overview');
});

test('shows a new organisation its setup steps', async ({page, server, signIn}) => {
  const {admin} = await createOrganisation(server);

  await signIn(admin, '/admin');

  await expect(page.getByRole('link', {name: 'Invite your first employee'})).toBeVisible();
  await checkPage(page, 'overview-new');
});
