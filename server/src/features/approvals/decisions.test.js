import {describe, expect, test} from 'vitest';
import {
  createEmployee,
  createOrganisation,
  listAuditEvents,
  listNotifications,
} from '../../../../test/factories/accounts.js';
import {
  approveRequest,
  createApprover,
  rejectRequest,
  sendDecision,
  setApprovalChain,
} from '../../../../test/factories/approvals.js';
import {createLeaveRequest, createTeam, getLeaveRequest} from '../../../../test/factories/leave.js';
import {getErrorOutcome} from '../../../../test/support/apiClient.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';

const server = setUpTestServer();

/** A request whose chain is the employee's manager, then an approver. */
async function createTwoLevelRequest() {
  const team = await createTeam(server);
  const approver = await createApprover(server, team.organisation);
  await setApprovalChain(team.organisation, 'leave', ['manager', [approver]]);
  return {...team, approver, request: await createLeaveRequest(team.employee)};
}

describe('POST /approvals/:subject/:subjectId/decision', () => {
  test('moves the request to the next level after an approval', async () => {
    const {manager, request} = await createTwoLevelRequest();

    const outcome = await approveRequest(manager, 'leave', request.id);

    expect(outcome).toEqual({status: 'pending', level: 2});
  });

  test('ends the request after a rejection at the first level', async () => {
    const {manager, request} = await createTwoLevelRequest();

    const outcome = await rejectRequest(manager, 'leave', request.id);

    expect(outcome).toEqual({status: 'rejected', level: 1});
  });

  test.each([
    ['absent', undefined, 'required'],
    ['blank', '   ', 'required'],
    ['501 characters long', 'x'.repeat(501), 'maxLength'],
  ])('refuses a rejection whose comment is %s', async (_description, comment, rule) => {
    const {manager, request} = await createTwoLevelRequest();

    const response = await sendDecision(manager, 'leave', request.id, {
      decision: 'rejected',
      comment,
    });

    expect(response.body.error.details.fields).toMatchObject({comment: {rule}});
  });

  test('returns 403 NOT_APPROVER to the approver of a level that is not reached', async () => {
    const {approver, request} = await createTwoLevelRequest();

    const response = await sendDecision(approver, 'leave', request.id);

    expect(getErrorOutcome(response)).toEqual([403, 'NOT_APPROVER']);
  });

  test('returns 403 NOT_APPROVER to an admin who is not in the chain', async () => {
    const {admin, request} = await createTwoLevelRequest();

    const response = await sendDecision(admin, 'leave', request.id);

    expect(getErrorOutcome(response)).toEqual([403, 'NOT_APPROVER']);
  });

  test("returns 404 to another organisation's admin", async () => {
    const {request} = await createTwoLevelRequest();
    const {admin: otherAdmin} = await createOrganisation(server);

    const response = await sendDecision(otherAdmin, 'leave', request.id);

    expect(getErrorOutcome(response)).toEqual([404, 'NOT_FOUND']);
  });

  test('returns 409 to the second of two concurrent decisions on one level', async () => {
    const {organisation, admin, employee} = await createTeam(server);
    const approver = await createApprover(server, organisation);
    await setApprovalChain(organisation, 'leave', [[admin, approver], 'manager']);
    const request = await createLeaveRequest(employee);

    const responses = await Promise.all(
      [admin, approver].map(person => sendDecision(person, 'leave', request.id)),
    );

    expect(responses.map(getErrorOutcome).sort()).toEqual([
      [200, undefined],
      [409, 'ALREADY_DECIDED'],
    ]);
  });

  test('does not apply a decision on level 1 to level 2', async () => {
    const {organisation, admin, employee} = await createTeam(server);
    const approver = await createApprover(server, organisation);
    await setApprovalChain(organisation, 'leave', [[admin, approver], [approver]]);
    const request = await createLeaveRequest(employee);
    await approveRequest(admin, 'leave', request.id);

    const response = await sendDecision(approver, 'leave', request.id, {
      decision: 'approved',
      level: 1,
    });

    expect(getErrorOutcome(response)).toEqual([409, 'ALREADY_DECIDED']);
  });

  test('returns 409 after the request was cancelled', async () => {
    const {manager, employee, request} = await createTwoLevelRequest();
    await employee.api.post(`/leave-requests/${request.id}/cancel`);

    const response = await sendDecision(manager, 'leave', request.id);

    expect(getErrorOutcome(response)).toEqual([409, 'ALREADY_DECIDED']);
  });

  test('records the decision and its comment in the audit log', async () => {
    const {organisation, manager, request} = await createTwoLevelRequest();

    await rejectRequest(manager, 'leave', request.id, 'Release week');

    const [latestEvent] = await listAuditEvents(organisation);
    expect(latestEvent).toMatchObject({
      action: 'leave.rejected',
      actorName: 'Lena Schmidt',
      subjectName: 'Arjun Rao',
      comment: 'Release week',
    });
  });

  test("shows each level's state in the requester's progress", async () => {
    const {manager, employee, request} = await createTwoLevelRequest();

    await approveRequest(manager, 'leave', request.id);

    const {progress} = await getLeaveRequest(employee, request.id);
    expect(progress.steps).toMatchObject([
      {level: 1, status: 'approved', approverName: 'Lena Schmidt'},
      {level: 2, status: 'pending', assigneeNames: ['Priya Shah']},
    ]);
  });
});

describe('approval notifications', () => {
  test("tells a level's approver when the request reaches that level", async () => {
    const {manager, approver, request} = await createTwoLevelRequest();
    expect(await listNotifications(approver)).toEqual([]);

    await approveRequest(manager, 'leave', request.id);

    expect(await listNotifications(approver)).toMatchObject([
      {
        title: 'Leave request to approve',
        target: {type: 'approval', subject: 'leave', id: request.id},
      },
    ]);
  });

  test('tells the requester why the request was rejected', async () => {
    const {manager, employee, request} = await createTwoLevelRequest();

    await rejectRequest(manager, 'leave', request.id, 'Release week');

    expect(await listNotifications(employee)).toMatchObject([
      {title: 'Leave request rejected', body: expect.stringContaining('Release week')},
    ]);
  });

  test("is written in the recipient's language", async () => {
    const organisation = await createOrganisation(server);
    const employee = await createEmployee(server, organisation, {language: 'es'});
    const request = await createLeaveRequest(employee);

    await approveRequest(organisation.admin, 'leave', request.id);

    expect(await listNotifications(employee)).toMatchObject([
      {title: 'Solicitud de permiso aprobada'},
    ]);
  });
});

describe('send-approval-reminders', () => {
  async function runReminderJobAfter(duration) {
    server.clock.advanceTime(duration);
    await server.runScheduledJob('send-approval-reminders');
  }

  async function countReminders(person) {
    const notifications = await listNotifications(person);
    return notifications.filter(({kind}) => kind === 'approval.reminder').length;
  }

  test('sends nothing at exactly 72 hours', async () => {
    const {manager} = await createTwoLevelRequest();

    await runReminderJobAfter({hours: 72});

    expect(await countReminders(manager)).toBe(0);
  });

  test('reminds an approver once, however long the level stays pending', async () => {
    const {manager} = await createTwoLevelRequest();

    await runReminderJobAfter({hours: 72, minutes: 1});
    await runReminderJobAfter({days: 10});

    expect(await countReminders(manager)).toBe(1);
  });

  test('counts the 72 hours anew for the next level', async () => {
    const {manager, approver, request} = await createTwoLevelRequest();
    await runReminderJobAfter({hours: 73});
    await approveRequest(manager, 'leave', request.id);

    await runReminderJobAfter({hours: 71});
    expect(await countReminders(approver)).toBe(0);
    await runReminderJobAfter({hours: 2});

    expect(await countReminders(approver)).toBe(1);
  });

  test('sends nothing for a cancelled request', async () => {
    const {manager, employee, request} = await createTwoLevelRequest();
    await employee.api.post(`/leave-requests/${request.id}/cancel`);

    await runReminderJobAfter({hours: 73});

    expect(await countReminders(manager)).toBe(0);
  });
});
