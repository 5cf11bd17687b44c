import {describe, expect, test} from 'vitest';
import {createEmployee, createOrganisation} from '../../../../test/factories/accounts.js';
import {getAttendanceDay, recordShift} from '../../../../test/factories/attendance.js';
import {createEnrolledEmployee} from '../../../../test/factories/face.js';
import {
  createApprovedLeave,
  createHoliday,
  createLeaveRequest,
} from '../../../../test/factories/leave.js';
import {getErrorOutcome} from '../../../../test/support/apiClient.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';

const server = setUpTestServer();

async function setUpTeam() {
  const organisation = await createOrganisation(server);
  const manager = await createEmployee(server, organisation, {name: 'Priya Shah'});
  const employee = await createEnrolledEmployee(server, organisation, {managerId: manager.id});
  return {organisation, admin: organisation.admin, manager, employee};
}

describe('GET /attendance/months/:month', () => {
  test('gives each day its status', async () => {
    const {organisation, manager, employee} = await setUpTeam();
    await createHoliday(organisation, {date: '2027-03-05'});
    await createApprovedLeave(
      organisation,
      employee,
      {from: '2027-03-04', to: '2027-03-04'},
      manager,
    );
    await recordShift(server, employee, '2027-03-01T09:00Z', '2027-03-01T17:30Z');
    await recordShift(server, employee, '2027-03-02T09:00Z');
    server.clock.setTime('2027-03-08T08:00Z');

    const {body} = await employee.api.get('/attendance/months/2027-03');

    expect(body.days.slice(0, 9).map(day => day.status)).toEqual([
      'present',
      'partial',
      'absent',
      'leave',
      'holiday',
      'day_off',
      'day_off',
      'not_in',
      'none',
    ]);
  });

  test('counts no absence before the employee joined', async () => {
    const {employee} = await setUpTeam();

    const {body} = await employee.api.get('/attendance/months/2027-02');

    expect(body.summary.absentDays).toBe(0);
  });

  test.each(['2027-13', '1850-01', 'march'])('returns 400 for the month %s', async month => {
    const {admin} = await createOrganisation(server);

    const response = await admin.api.get(`/attendance/months/${month}`);

    expect(getErrorOutcome(response)).toEqual([400, 'VALIDATION_FAILED']);
  });
});

describe('GET /attendance/days/:date', () => {
  test('is absent while the leave for that day is only pending', async () => {
    const {employee} = await setUpTeam();
    await createLeaveRequest(employee, {from: '2027-03-02', to: '2027-03-02'});
    server.clock.setTime('2027-03-03T08:00Z');

    expect((await getAttendanceDay(employee, '2027-03-02')).status).toBe('absent');
  });

  test.each(['manager', 'admin'])("shows an employee's punches to the %s", async viewerName => {
    const team = await setUpTeam();
    await recordShift(server, team.employee, '2027-03-01T09:00Z');

    const day = await getAttendanceDay(team[viewerName], '2027-03-01', {
      personId: team.employee.id,
    });

    expect(day).toMatchObject({person: {name: 'Arjun Rao'}, punches: [{type: 'in'}]});
  });

  test("returns 404 for the personId of one's manager", async () => {
    const {manager, employee} = await setUpTeam();

    const response = await employee.api.get('/attendance/days/2027-03-01', {personId: manager.id});

    expect(getErrorOutcome(response)).toEqual([404, 'NOT_FOUND']);
  });

  test("returns 404 for another organisation's personId", async () => {
    const {employee} = await setUpTeam();
    const {admin} = await createOrganisation(server);

    const response = await admin.api.get('/attendance/days/2027-03-01', {personId: employee.id});

    expect(getErrorOutcome(response)).toEqual([404, 'NOT_FOUND']);
  });
});

describe('GET /attendance/team', () => {
  test("lists the day of the manager's reports and of nobody else", async () => {
    const {organisation, manager, employee} = await setUpTeam();
    await createEmployee(server, organisation, {name: 'Zoe Adams', managerId: manager.id});
    await createEmployee(server, organisation, {name: 'Omar Haddad'});
    await recordShift(server, employee, '2027-03-01T09:00Z');

    const {body} = await manager.api.get('/attendance/team', {date: '2027-03-01'});

    expect(body.items).toMatchObject([
      {person: {name: 'Arjun Rao'}, status: 'present'},
      {person: {name: 'Zoe Adams'}, status: 'not_in'},
    ]);
  });
});
