import {describe, expect, test} from 'vitest';
import {
  createEmployee,
  createOrganisation,
  listNotifications,
} from '../../../../test/factories/accounts.js';
import {approveRequest, rejectRequest, sendDecision} from '../../../../test/factories/approvals.js';
import {
  applyForLeave,
  cancelLeave,
  createApprovedLeave,
  createHoliday,
  createLeaveRequest,
  createLeaveType,
  createTeam,
  getLeaveBalance,
  listLeaveRequests,
  setWorkingDays,
} from '../../../../test/factories/leave.js';
import {getErrorOutcome} from '../../../../test/support/apiClient.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';

const server = setUpTestServer();

describe('POST /leave-requests', () => {
  test('counts working days without weekends and holidays', async () => {
    const {organisation, employee} = await createTeam(server);
    await createHoliday(organisation, {date: '2027-03-26'});

    const request = await createLeaveRequest(employee, {from: '2027-03-25', to: '2027-03-30'});

    expect(request).toMatchObject({days: 3, status: 'pending'});
  });

  test('halves every day of a range when halfDay is set', async () => {
    const {employee} = await createTeam(server);

    const request = await createLeaveRequest(employee, {halfDay: true});

    expect(request.days).toBe(1.5);
  });

  test('counts 7 to 8 March as 2 days in a Sunday to Thursday week', async () => {
    const {organisation, employee} = await createTeam(server);
    await setWorkingDays(organisation, [7, 1, 2, 3, 4]);

    const request = await createLeaveRequest(employee, {from: '2027-03-07', to: '2027-03-08'});

    expect(request.days).toBe(2);
  });

  test('returns 422 NO_WORKING_DAYS for a half day on a Sunday', async () => {
    const {employee} = await createTeam(server);

    const response = await applyForLeave(employee, {from: '2027-03-07', halfDay: true});

    expect(getErrorOutcome(response)).toEqual([422, 'NO_WORKING_DAYS']);
  });

  test('returns 409 LEAVE_OVERLAP for a half day over an existing full day', async () => {
    const {employee} = await createTeam(server);
    await createLeaveRequest(employee, {from: '2027-03-08'});

    const response = await applyForLeave(employee, {from: '2027-03-08', halfDay: true});

    expect(getErrorOutcome(response)).toEqual([409, 'LEAVE_OVERLAP']);
  });

  test('accepts the dates of a rejected request', async () => {
    const {manager, employee} = await createTeam(server);
    const request = await createLeaveRequest(employee);
    await rejectRequest(manager, 'leave', request.id);

    const response = await applyForLeave(employee);

    expect(response.status).toBe(200);
  });

  test('accepts a request for exactly the balance', async () => {
    const {organisation, employee} = await createTeam(server);
    const leaveType = await createLeaveType(organisation, {yearlyDays: 3});

    const response = await applyForLeave(employee, {typeId: leaveType.id});

    expect(response.status).toBe(200);
  });

  test.each([
    ['a reversed range', {from: '2027-03-17', to: '2027-03-15'}, {to: {rule: 'dateOrder'}}],
    ['30 February', {from: '2027-02-30', to: '2027-03-02'}, {from: {rule: 'date'}}],
    ['a range of centuries', {from: '2027-03-15', to: '2927-03-15'}, {to: {rule: 'date'}}],
    ['a range of 367 days', {from: '2027-01-01', to: '2028-01-02'}, {to: {rule: 'leaveLength'}}],
    ['a date two years ahead', {from: '2029-03-15'}, {from: {rule: 'leaveYear'}}],
    ['a reason of 501 characters', {reason: 'x'.repeat(501)}, {reason: {rule: 'maxLength'}}],
  ])('names the field and stores nothing for %s', async (_description, overrides, fields) => {
    const {employee} = await createTeam(server);

    const response = await applyForLeave(employee, overrides);

    expect(response.body.error).toMatchObject({code: 'VALIDATION_FAILED', details: {fields}});
    expect(await listLeaveRequests(employee)).toEqual([]);
  });

  test("returns 404 for another organisation's leave type", async () => {
    const {employee} = await createTeam(server);
    const otherType = await createLeaveType(await createOrganisation(server));

    const response = await applyForLeave(employee, {typeId: otherType.id});

    expect(getErrorOutcome(response)).toEqual([404, 'NOT_FOUND']);
  });
});

describe('GET /leave-balances', () => {
  test('shows pending days beside the balance without reducing it', async () => {
    const {employee} = await createTeam(server);

    await createLeaveRequest(employee);

    expect(await getLeaveBalance(employee)).toMatchObject({remainingDays: 20, pendingDays: 3});
  });

  test('charges 28 December to 5 January as 4 days of 2026 and 2 of 2027', async () => {
    const {organisation, manager, employee} = await createTeam(server);
    await createHoliday(organisation, {date: '2027-01-01'});

    await createApprovedLeave(
      organisation,
      employee,
      {from: '2026-12-28', to: '2027-01-05'},
      manager,
    );

    expect(await getLeaveBalance(employee, {year: 2026})).toMatchObject({approvedDays: 4});
    expect(await getLeaveBalance(employee, {year: 2027})).toMatchObject({approvedDays: 2});
  });

  test('charges 30 December to 2026 when it is approved on 4 January', async () => {
    server.clock.setTime('2026-12-28T09:00:00Z');
    const {manager, employee} = await createTeam(server);
    const request = await createLeaveRequest(employee, {from: '2026-12-30'});
    server.clock.setTime('2027-01-04T09:00:00Z');

    await approveRequest(manager, 'leave', request.id);

    expect(await getLeaveBalance(employee, {year: 2026})).toMatchObject({remainingDays: 19});
    expect(await getLeaveBalance(employee)).toMatchObject({remainingDays: 20});
  });
});

describe('final approval', () => {
  test('approves three of four concurrent one-day requests against a balance of 3', async () => {
    const {organisation, manager, employee} = await createTeam(server);
    const {id: typeId} = await createLeaveType(organisation, {yearlyDays: 3});
    const dates = ['2027-03-08', '2027-03-09', '2027-03-10', '2027-03-11'];
    const requests = await Promise.all(
      dates.map(from => createLeaveRequest(employee, {typeId, from})),
    );

    const responses = await Promise.all(requests.map(({id}) => sendDecision(manager, 'leave', id)));

    const failures = responses.filter(({status}) => status !== 200);
    expect(failures.map(getErrorOutcome)).toEqual([[422, 'INSUFFICIENT_LEAVE_BALANCE']]);
  });
});

describe('POST /leave-requests/:id/cancel', () => {
  test('cancels a pending request', async () => {
    const {employee} = await createTeam(server);
    const request = await createLeaveRequest(employee);

    const response = await cancelLeave(employee, request.id);

    expect(response.body.status).toBe('cancelled');
  });

  test('returns approved leave that has not started to the balance', async () => {
    const {organisation, manager, employee} = await createTeam(server);
    const request = await createApprovedLeave(
      organisation,
      employee,
      {from: '2027-03-02'},
      manager,
    );

    await cancelLeave(employee, request.id);

    expect(await getLeaveBalance(employee)).toMatchObject({remainingDays: 20});
  });

  test('tells the manager when approved leave is cancelled', async () => {
    const {organisation, manager, employee} = await createTeam(server);
    const request = await createApprovedLeave(organisation, employee, {}, manager);

    await cancelLeave(employee, request.id);

    const [latestNotification] = await listNotifications(manager);
    expect(latestNotification.title).toBe('Approved leave was cancelled');
  });

  test("returns 409 once approved leave has started in the organisation's time zone", async () => {
    const {organisation, manager, employee} = await createTeam(server, {
      timeZone: 'Australia/Brisbane',
    });
    const request = await createApprovedLeave(
      organisation,
      employee,
      {from: '2027-03-02'},
      manager,
    );
    server.clock.setTime('2027-03-01T14:00:00Z');

    const response = await cancelLeave(employee, request.id);

    expect(getErrorOutcome(response)).toEqual([409, 'REQUEST_NOT_CANCELLABLE']);
  });

  test("returns 404 for a colleague's request", async () => {
    const {manager, employee} = await createTeam(server);
    const request = await createLeaveRequest(employee);

    const response = await cancelLeave(manager, request.id);

    expect(getErrorOutcome(response)).toEqual([404, 'NOT_FOUND']);
  });
});

describe('GET /leave-calendar', () => {
  const getTeamLeave = async person =>
    (await person.api.get('/leave-calendar', {month: '2027-03'})).body.teamLeave;

  test("shows a peer's name and dates, without the type or reason", async () => {
    const {organisation, manager, employee} = await createTeam(server);
    const peer = await createEmployee(server, organisation, {managerId: manager.id});
    const {id} = await createApprovedLeave(organisation, employee, {}, manager);

    expect(await getTeamLeave(peer)).toEqual([
      {id, personName: 'Arjun Rao', from: '2027-03-15', to: '2027-03-17', halfDay: false},
    ]);
  });

  test('omits leave that is still pending', async () => {
    const {manager, employee} = await createTeam(server);
    await createLeaveRequest(manager);

    expect(await getTeamLeave(employee)).toEqual([]);
  });

  test('omits the leave of another team', async () => {
    const {organisation, manager} = await createTeam(server);
    await createApprovedLeave(organisation, await createEmployee(server, organisation));

    expect(await getTeamLeave(manager)).toEqual([]);
  });
});
