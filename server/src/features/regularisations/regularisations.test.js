import {describe, expect, test} from 'vitest';
import {createEmployee, createOrganisation} from '../../../../test/factories/accounts.js';
import {
  approveRequest,
  createApprover,
  listApprovals,
  rejectRequest,
  sendDecision,
  setApprovalChain,
} from '../../../../test/factories/approvals.js';
import {
  correctAttendance,
  createRegularisation,
  getAttendanceDay,
  markAttendanceAt,
  recordShift,
  submitRegularisation,
} from '../../../../test/factories/attendance.js';
import {createEnrolledEmployee} from '../../../../test/factories/face.js';
import {getErrorOutcome} from '../../../../test/support/apiClient.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';

const server = setUpTestServer();
const MONDAY = '2027-03-01';

async function setUpEmployee() {
  const organisation = await createOrganisation(server);
  const employee = await createEnrolledEmployee(server, organisation);
  return {organisation, admin: organisation.admin, employee};
}

/** A check-in at 09:40 on Monday with no check-out, and on Tuesday a request for 09:00 to 18:00. */
async function setUpPartialDayRequest() {
  const people = await setUpEmployee();
  await recordShift(server, people.employee, '2027-03-01T09:40Z');
  server.clock.setTime('2027-03-02T09:00Z');
  return {...people, request: await createRegularisation(people.employee, {date: MONDAY})};
}

describe('POST /regularisations', () => {
  test.each([
    ['2027-03-01', [200, undefined]],
    ['2027-02-28', [422, 'REGULARISATION_DATE_OUT_OF_RANGE']],
    ['2027-04-01', [422, 'REGULARISATION_DATE_OUT_OF_RANGE']],
  ])('on 31 March answers a request for %s with %j', async (date, expectedOutcome) => {
    const {employee} = await setUpEmployee();
    server.clock.setTime('2027-03-31T12:00Z');

    expect(getErrorOutcome(await submitRegularisation(employee, {date}))).toEqual(expectedOutcome);
  });

  test.each([
    ['inTime', 'pastTime', {date: MONDAY, inTime: '09:01'}],
    ['outTime', 'pastTime', {date: MONDAY, inTime: '08:00', outTime: '09:01'}],
    ['outTime', 'afterCheckIn', {inTime: '09:00', outTime: '09:00'}],
    ['outTime', 'required', {outTime: null}],
    ['reason', 'maxLength', {reason: 'x'.repeat(501)}],
  ])('at 09:00 on Monday refuses %s by the rule %s', async (field, rule, overrides) => {
    const {employee} = await setUpEmployee();

    const {body} = await submitRegularisation(employee, overrides);

    expect(body.error.details.fields).toMatchObject({[field]: {rule}});
  });

  test('returns 409 for a day that already has a pending request', async () => {
    const {employee} = await setUpEmployee();
    await createRegularisation(employee);

    const response = await submitRegularisation(employee);

    expect(getErrorOutcome(response)).toEqual([409, 'REGULARISATION_ALREADY_PENDING']);
  });

  test('accepts three of five concurrent requests', async () => {
    const {employee} = await setUpEmployee();
    const dates = [22, 23, 24, 25, 26].map(day => `2027-02-${day}`);

    const responses = await Promise.all(dates.map(date => submitRegularisation(employee, {date})));

    expect(responses.flatMap(({body}) => body.error?.code ?? [])).toEqual([
      'REGULARISATION_LIMIT_REACHED',
      'REGULARISATION_LIMIT_REACHED',
    ]);
  });

  test('puts the check-out of 22:00 to 06:00 on the next day', async () => {
    const {employee} = await setUpEmployee();

    const request = await createRegularisation(employee, {inTime: '22:00', outTime: '06:00'});

    expect(request).toMatchObject({date: '2027-02-26', outAt: '2027-02-27T06:00:00.000+00:00'});
  });
});

describe('deciding a regularisation', () => {
  test('approval on a partial day gives a regularised record and keeps the punch', async () => {
    const {admin, employee, request} = await setUpPartialDayRequest();
    const {record: partialRecord} = await getAttendanceDay(employee, MONDAY);

    await approveRequest(admin, 'regularisation', request.id);

    expect(await getAttendanceDay(employee, MONDAY)).toMatchObject({
      record: {id: partialRecord.id, source: 'regularised', status: 'present', workedMinutes: 540},
      punches: [{type: 'in', at: '2027-03-01T09:40:00.000+00:00'}],
      corrections: [{origin: 'regularisation', regularisationId: request.id}],
    });
  });

  test('approval keeps the earlier times as `before`', async () => {
    const {admin, employee, request} = await setUpPartialDayRequest();

    await approveRequest(admin, 'regularisation', request.id);

    const {body} = await employee.api.get(`/regularisations/${request.id}`);
    expect(body.before).toEqual({inAt: '2027-03-01T09:40:00.000+00:00', outAt: null});
  });

  test('approval keeps a check-out made after the submission', async () => {
    const {admin, employee} = await setUpEmployee();
    await recordShift(server, employee, '2027-03-01T11:00Z');
    const request = await createRegularisation(employee, {date: MONDAY, outTime: null});
    await markAttendanceAt(server, employee, '2027-03-01T17:00Z');

    await approveRequest(admin, 'regularisation', request.id);

    expect((await getAttendanceDay(employee, MONDAY)).record.workedMinutes).toBe(8 * 60);
  });

  test('approval at level 1 of 2 leaves the day unchanged', async () => {
    const {organisation, admin, employee} = await setUpEmployee();
    const approver = await createApprover(server, organisation);
    await setApprovalChain(organisation, 'regularisation', [[approver], [admin]]);
    const request = await createRegularisation(employee);

    await approveRequest(approver, 'regularisation', request.id);

    expect((await getAttendanceDay(employee, request.date)).record).toBeNull();
  });

  test('approval returns 409 SHIFT_OVERLAP when the next day was recorded meanwhile', async () => {
    const {admin, employee} = await setUpEmployee();
    const nightShift = {date: '2027-02-25', inTime: '22:00', outTime: '09:00'};
    const request = await createRegularisation(employee, nightShift);
    await correctAttendance(admin, employee, {date: '2027-02-26', inTime: '08:30'});

    const response = await sendDecision(admin, 'regularisation', request.id);

    expect(getErrorOutcome(response)).toEqual([409, 'SHIFT_OVERLAP']);
  });

  test('rejection leaves the day partial', async () => {
    const {admin, employee, request} = await setUpPartialDayRequest();

    await rejectRequest(admin, 'regularisation', request.id);

    expect((await getAttendanceDay(employee, MONDAY)).status).toBe('partial');
  });
});

describe('POST /regularisations/:id/cancel', () => {
  test("removes the request from the approver's inbox", async () => {
    const {admin, employee, request} = await setUpPartialDayRequest();

    const {body} = await employee.api.post(`/regularisations/${request.id}/cancel`);

    expect(body.status).toBe('cancelled');
    expect(await listApprovals(admin, {subject: 'regularisation'})).toEqual([]);
  });

  test('returns 409 once the request is approved', async () => {
    const {admin, employee, request} = await setUpPartialDayRequest();
    await approveRequest(admin, 'regularisation', request.id);

    const response = await employee.api.post(`/regularisations/${request.id}/cancel`);

    expect(getErrorOutcome(response)).toEqual([409, 'REQUEST_NOT_CANCELLABLE']);
  });

  test("returns 404 for a colleague's request", async () => {
    const {organisation, request} = await setUpPartialDayRequest();
    const colleague = await createEmployee(server, organisation);

    const response = await colleague.api.post(`/regularisations/${request.id}/cancel`);

    expect(getErrorOutcome(response)).toEqual([404, 'NOT_FOUND']);
  });
});

describe('GET /regularisations/suggestions', () => {
  test('lists the partial and absent days that have no pending request, latest first', async () => {
    const {employee} = await setUpPartialDayRequest();
    await recordShift(server, employee, '2027-03-02T09:00Z');
    await recordShift(server, employee, '2027-03-03T09:00Z', '2027-03-03T17:00Z');
    server.clock.setTime('2027-03-05T08:00Z');

    const {body} = await employee.api.get('/regularisations/suggestions');

    expect(body.days).toMatchObject([
      {date: '2027-03-04', status: 'absent'},
      {date: '2027-03-02', status: 'partial'},
    ]);
  });
});
