import {describe, expect, test} from 'vitest';
import {
  createEmployee,
  createOrganisation,
  listAuditEvents,
  listNotifications,
} from '../../../../test/factories/accounts.js';
import {
  correctAttendance,
  getAttendanceDay,
  markAttendanceAt,
  recordShift,
  submitCorrection,
} from '../../../../test/factories/attendance.js';
import {enrolFace} from '../../../../test/factories/face.js';
import {getErrorOutcome} from '../../../../test/support/apiClient.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';

const server = setUpTestServer();
const MONDAY = '2027-03-01';

async function setUpEmployee(options) {
  const organisation = await createOrganisation(server, options);
  const employee = await createEmployee(server, organisation);
  return {organisation, admin: organisation.admin, employee};
}

describe('POST /attendance/corrections', () => {
  test("records an employee who has no face enrolment, in the site's time zone", async () => {
    const {admin, employee} = await setUpEmployee({timeZone: 'Asia/Kolkata'});

    const record = await correctAttendance(admin, employee, {inTime: '08:30', outTime: '17:00'});

    expect(record).toMatchObject({
      inAt: '2027-02-26T08:30:00.000+05:30',
      source: 'regularised',
      status: 'present',
      workedMinutes: 510,
    });
  });

  test('keeps the punches and lists the correction with its author', async () => {
    const {admin, employee} = await setUpEmployee();
    await recordShift(server, await enrolFace(employee), '2027-03-01T10:00Z', '2027-03-01T18:00Z');

    await correctAttendance(admin, employee, {date: MONDAY, reason: 'Client meeting first'});

    expect(await getAttendanceDay(employee, MONDAY)).toMatchObject({
      punches: [{at: '2027-03-01T10:00:00.000+00:00'}, {at: '2027-03-01T18:00:00.000+00:00'}],
      corrections: [{origin: 'admin', authorName: 'Meera Nair', reason: 'Client meeting first'}],
    });
  });

  test('records an audit event with the reason', async () => {
    const {organisation, admin, employee} = await setUpEmployee();

    await correctAttendance(admin, employee, {reason: 'Paper register'});

    expect((await listAuditEvents(organisation))[0]).toMatchObject({
      action: 'attendance.corrected',
      description: 'Corrected the attendance of Fri 26 Feb 2027: 08:30–17:00',
      subjectName: 'Arjun Rao',
      comment: 'Paper register',
    });
  });

  test('notifies the employee', async () => {
    const {admin, employee} = await setUpEmployee();

    await correctAttendance(admin, employee);

    expect(await listNotifications(employee)).toMatchObject([{kind: 'attendance_corrected'}]);
  });

  test('leaves a shift without outTime open for a face check-out', async () => {
    const {admin, employee} = await setUpEmployee();
    await correctAttendance(admin, employee, {date: MONDAY, inTime: '08:00', outTime: null});

    const response = await markAttendanceAt(server, await enrolFace(employee), '2027-03-01T17:00Z');

    expect(response.body).toMatchObject({source: 'regularised', workedMinutes: 9 * 60});
  });

  test('clears the times with isAbsent', async () => {
    const {admin, employee} = await setUpEmployee();
    server.clock.setTime('2027-03-02T09:00Z');
    await correctAttendance(admin, employee, {date: MONDAY});

    await correctAttendance(admin, employee, {date: MONDAY, isAbsent: true, inTime: null});

    expect((await getAttendanceDay(employee, MONDAY)).status).toBe('absent');
  });

  test('lets the only admin correct their own record', async () => {
    const {admin} = await setUpEmployee();

    expect((await submitCorrection(admin, admin)).status).toBe(200);
  });

  test("returns 403 for one's own record when there is another admin", async () => {
    const {organisation, admin} = await setUpEmployee();
    await createEmployee(server, organisation, {roles: ['admin']});

    const response = await submitCorrection(admin, admin);

    expect(getErrorOutcome(response)).toEqual([403, 'OWN_CORRECTION_FORBIDDEN']);
  });

  test("returns 409 SHIFT_OVERLAP when the times reach into the next day's shift", async () => {
    const {admin, employee} = await setUpEmployee();
    await correctAttendance(admin, employee, {date: '2027-02-26', inTime: '08:30'});
    const nightShift = {date: '2027-02-25', inTime: '22:00', outTime: '09:00'};

    const response = await submitCorrection(admin, employee, nightShift);

    expect(getErrorOutcome(response)).toEqual([409, 'SHIFT_OVERLAP']);
  });

  test('returns 422 NO_SITE when the organisation has no site', async () => {
    const {admin, employee} = await setUpEmployee({hasSite: false});

    expect(getErrorOutcome(await submitCorrection(admin, employee))).toEqual([422, 'NO_SITE']);
  });

  test.each([
    ['reason', ' '],
    ['inTime', null],
    ['outTime', '24:00'],
    ['date', '2027-02-30'],
  ])('names the field when %s is %j', async (field, value) => {
    const {admin, employee} = await setUpEmployee();

    const {body} = await submitCorrection(admin, employee, {[field]: value});

    expect(Object.keys(body.error.details.fields)).toEqual([field]);
  });

  test.each([
    ['personId', other => other.admin.id],
    ['siteId', other => other.site.id],
  ])("returns 404 for another organisation's %s", async (field, getForeignId) => {
    const {admin, employee} = await setUpEmployee();
    const foreignId = getForeignId(await createOrganisation(server));

    const response = await submitCorrection(admin, employee, {[field]: foreignId});

    expect(getErrorOutcome(response)).toEqual([404, 'NOT_FOUND']);
  });
});
