import {describe, expect, test} from 'vitest';
import {
  createOrganisation,
  createSite,
  listNotifications,
} from '../../../../test/factories/accounts.js';
import {
  createLocation,
  getAttendanceDay,
  markAttendanceAt,
  recordShift,
} from '../../../../test/factories/attendance.js';
import {createEnrolledEmployee} from '../../../../test/factories/face.js';
import {getErrorOutcome, unwrapBody} from '../../../../test/support/apiClient.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';

const server = setUpTestServer();

/** The organisation stays in UTC, so only the site's time zone can explain a local date. */
async function createEmployeeAtSite(timeZone = 'UTC') {
  const organisation = await createOrganisation(server, {hasSite: false});
  await createSite(organisation.admin, {timeZone});
  return createEnrolledEmployee(server, organisation);
}

async function listMarchRecords(employee) {
  const {days} = await unwrapBody(employee.api.get('/attendance/months/2027-03'));
  return days.flatMap(day => day.record ?? []);
}

describe('a night shift', () => {
  test('from 22:00 to 06:00 is one record of 8 hours, and the next starts on 2 March', async () => {
    const employee = await createEmployeeAtSite();
    await recordShift(server, employee, '2027-03-01T22:00Z', '2027-03-02T06:00Z');

    await markAttendanceAt(server, employee, '2027-03-02T22:00Z');

    expect(await listMarchRecords(employee)).toMatchObject([
      {date: '2027-03-01', workedMinutes: 8 * 60},
      {date: '2027-03-02', inAt: '2027-03-02T22:00:00.000+00:00', outAt: null},
    ]);
  });

  test('ends at 06:00 after check-outs at 02:00 and 06:00', async () => {
    const employee = await createEmployeeAtSite();
    await recordShift(server, employee, '2027-03-01T22:00Z', '2027-03-02T02:00Z');

    await markAttendanceAt(server, employee, '2027-03-02T06:00Z', {punchType: 'out'});

    expect(await listMarchRecords(employee)).toMatchObject([
      {date: '2027-03-01', outAt: '2027-03-02T06:00:00.000+00:00'},
    ]);
  });

  test('is not ended by a pass without punchType', async () => {
    const employee = await createEmployeeAtSite();
    await recordShift(server, employee, '2027-03-01T22:00Z');

    const response = await markAttendanceAt(server, employee, '2027-03-02T06:00Z');

    expect(response.body).toMatchObject({date: '2027-03-02', punch: {type: 'in'}});
  });

  test.each([
    ['2027-03-02T13:59:59Z', expect.objectContaining({date: '2027-03-01'})],
    ['2027-03-02T14:00:00Z', null],
  ])('that began at 22:00 is offered by the precheck for 16 hours: %s', async (now, expected) => {
    const employee = await createEmployeeAtSite();
    await recordShift(server, employee, '2027-03-01T22:00Z');
    server.clock.setTime(now);

    const response = await employee.api.post('/attendance/precheck', createLocation());

    expect(response.body.previousShift).toEqual(expected);
  });

  test.each([
    ['2027-03-02T00:10Z', 'CHECK_OUT_TOO_EARLY'],
    ['2027-03-02T15:50Z', 'NO_SHIFT_TO_END'],
  ])('that began at 23:50 cannot be ended at %s: %s', async (now, expectedCode) => {
    const employee = await createEmployeeAtSite();
    await recordShift(server, employee, '2027-03-01T23:50Z');

    const response = await markAttendanceAt(server, employee, now, {punchType: 'out'});

    expect(getErrorOutcome(response)).toEqual([422, expectedCode]);
  });

  test('in progress is the record of GET /attendance/today after midnight', async () => {
    const employee = await createEmployeeAtSite();
    await recordShift(server, employee, '2027-03-01T22:00Z');
    server.clock.setTime('2027-03-02T03:00Z');

    const response = await employee.api.get('/attendance/today');

    expect(response.body).toMatchObject({date: '2027-03-02', record: {date: '2027-03-01'}});
  });
});

describe('a missing check-out', () => {
  test.each([
    ['18:00', {punchType: 'in'}],
    ['09:00', {}],
  ])('after Monday %s leaves Monday partial at a Tuesday pass with %j', async (time, fields) => {
    const employee = await createEmployeeAtSite();
    await recordShift(server, employee, `2027-03-01T${time}Z`);

    await markAttendanceAt(server, employee, '2027-03-02T09:00Z', fields);

    expect(await listMarchRecords(employee)).toMatchObject([
      {date: '2027-03-01', status: 'partial', outAt: null},
      {date: '2027-03-02', status: 'present', inAt: '2027-03-02T09:00:00.000+00:00'},
    ]);
  });

  test('makes the record partial after 16 hours', async () => {
    const employee = await createEmployeeAtSite();
    await recordShift(server, employee, '2027-03-01T09:00Z');

    server.clock.advanceTime({hours: 16});

    expect((await getAttendanceDay(employee, '2027-03-01')).status).toBe('partial');
  });

  test.each([
    [15, []],
    [16, [{kind: 'check_out_missing', target: {type: 'attendanceDay', id: '2027-03-01'}}]],
  ])('is notified at most once, and not before 16 hours: %i', async (hours, expected) => {
    const employee = await createEmployeeAtSite();
    await recordShift(server, employee, '2027-03-01T09:00Z');
    server.clock.advanceTime({hours});

    await server.runScheduledJob('remind-of-missing-check-outs');
    await server.runScheduledJob('remind-of-missing-check-outs');

    expect(await listNotifications(employee)).toMatchObject(expected);
  });
});

describe("the site's time zone", () => {
  test('dates 21:30 UTC on 1 March as 2 March in Brisbane', async () => {
    const employee = await createEmployeeAtSite('Australia/Brisbane');

    const record = await recordShift(server, employee, '2027-03-01T21:30Z');

    expect(record).toMatchObject({date: '2027-03-02', inAt: '2027-03-02T07:30:00.000+10:00'});
  });

  test('decides the date of GET /attendance/today', async () => {
    const employee = await createEmployeeAtSite('Australia/Brisbane');
    await recordShift(server, employee, '2027-03-01T21:30Z');

    const response = await employee.api.get('/attendance/today');

    expect(response.body).toMatchObject({date: '2027-03-02', status: 'present'});
  });

  test.each([
    ['2027-03-27T22:00+01:00', '2027-03-28T06:00+02:00', 7],
    ['2027-10-30T22:00+02:00', '2027-10-31T06:00+01:00', 9],
  ])('counts %s to %s in Berlin as %i hours', async (inAt, outAt, expectedHours) => {
    server.clock.setTime(inAt);
    const employee = await createEmployeeAtSite('Europe/Berlin');

    const record = await recordShift(server, employee, inAt, outAt);

    expect(record).toMatchObject({date: inAt.slice(0, 10), workedMinutes: expectedHours * 60});
  });
});
