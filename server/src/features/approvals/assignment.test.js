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
  listApprovals,
  rejectRequest,
  sendDecision,
  setApprovalChain,
} from '../../../../test/factories/approvals.js';
import {createLeaveRequest, createTeam, getLeaveRequest} from '../../../../test/factories/leave.js';
import {deleteEmployee} from '../../../../test/factories/privacy.js';
import {getErrorOutcome, unwrapBody} from '../../../../test/support/apiClient.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';

const server = setUpTestServer();

async function listAssigneeNames(requester, request) {
  const {progress} = await getLeaveRequest(requester, request.id);
  return progress.steps.find(step => step.status === 'pending').assigneeNames;
}

function createSecondAdmin(organisation) {
  return createEmployee(server, organisation, {
    name: 'Tomás Alvarez',
    roles: ['employee', 'admin'],
  });
}

describe('at submission', () => {
  test("the default chain assigns the requester's manager", async () => {
    const {employee} = await createTeam(server);

    const request = await createLeaveRequest(employee);

    expect(await listAssigneeNames(employee, request)).toEqual(['Lena Schmidt']);
  });

  test('a requester without a manager goes to the admins', async () => {
    const {manager} = await createTeam(server);

    const request = await createLeaveRequest(manager);

    expect(await listAssigneeNames(manager, request)).toEqual(['Meera Nair']);
  });

  test('the chain is copied, so a later edit does not change the request', async () => {
    const {organisation, admin, manager, employee} = await createTeam(server);
    const request = await createLeaveRequest(employee);

    await setApprovalChain(organisation, 'leave', ['manager', [admin]]);

    expect(await approveRequest(manager, 'leave', request.id)).toEqual({
      status: 'approved',
      level: 1,
    });
  });
});

describe('independence', () => {
  test('an approver cannot decide their own request', async () => {
    const organisation = await createOrganisation(server);
    const approver = await createApprover(server, organisation);
    await setApprovalChain(organisation, 'leave', [[approver]]);
    const request = await createLeaveRequest(approver);

    const response = await sendDecision(approver, 'leave', request.id);

    expect(getErrorOutcome(response)).toEqual([403, 'NOT_APPROVER']);
  });

  test('a level whose only approver decided an earlier level goes to the admins', async () => {
    const {organisation, employee} = await createTeam(server);
    const approver = await createApprover(server, organisation);
    await setApprovalChain(organisation, 'leave', [[approver], [approver]]);
    const request = await createLeaveRequest(employee);

    await approveRequest(approver, 'leave', request.id);

    expect(await listAssigneeNames(employee, request)).toEqual(['Meera Nair']);
  });

  test('one of two admins cannot decide their own request', async () => {
    const organisation = await createOrganisation(server);
    await createSecondAdmin(organisation);
    const request = await createLeaveRequest(organisation.admin);

    const response = await sendDecision(organisation.admin, 'leave', request.id);

    expect(getErrorOutcome(response)).toEqual([403, 'NOT_APPROVER']);
  });

  test('the only admin decides their own request, which is audited', async () => {
    const organisation = await createOrganisation(server);
    const request = await createLeaveRequest(organisation.admin);

    await approveRequest(organisation.admin, 'leave', request.id);

    const [latestEvent] = await listAuditEvents(organisation);
    expect(latestEvent.action).toBe('approval.own_request_decided');
  });

  test('the only admin decides a second level, which is audited', async () => {
    const {organisation, admin, employee} = await createTeam(server);
    await setApprovalChain(organisation, 'leave', [[admin], [admin]]);
    const request = await createLeaveRequest(employee);
    await approveRequest(admin, 'leave', request.id);

    await approveRequest(admin, 'leave', request.id);

    const [latestEvent] = await listAuditEvents(organisation);
    expect(latestEvent.action).toBe('approval.second_level_decided');
  });

  test("the only admin's own request moves to a second admin who joins", async () => {
    const organisation = await createOrganisation(server);
    const request = await createLeaveRequest(organisation.admin);

    await createSecondAdmin(organisation);

    expect(await listAssigneeNames(organisation.admin, request)).toEqual(['Tomás Alvarez']);
  });
});

describe('when an approver becomes ineligible', () => {
  test('deactivation moves the request to the admins and notifies them', async () => {
    const {admin, manager, employee} = await createTeam(server);
    const request = await createLeaveRequest(employee);

    await admin.api.post(`/employees/${manager.id}/deactivate`);

    expect(await listApprovals(admin)).toMatchObject([{subjectId: request.id}]);
    expect(await listNotifications(admin)).toContainEqual(
      expect.objectContaining({kind: 'approval.requested'}),
    );
  });

  test('a deactivation concurrent with the submission still reaches the admins', async () => {
    const {admin, manager, employee} = await createTeam(server);

    const [request] = await Promise.all([
      createLeaveRequest(employee),
      admin.api.post(`/employees/${manager.id}/deactivate`),
    ]);

    expect(await listAssigneeNames(employee, request)).toEqual(['Meera Nair']);
  });

  test('reactivation returns the request to the approver', async () => {
    const {admin, manager, employee} = await createTeam(server);
    const request = await createLeaveRequest(employee);
    await admin.api.post(`/employees/${manager.id}/deactivate`);

    await admin.api.post(`/employees/${manager.id}/reactivate`);

    expect(await listAssigneeNames(employee, request)).toEqual(['Lena Schmidt']);
  });

  test('loss of the approver role moves the request to the admins', async () => {
    const {organisation, admin, employee} = await createTeam(server);
    const approver = await createApprover(server, organisation);
    await setApprovalChain(organisation, 'leave', [[approver]]);
    const request = await createLeaveRequest(employee);

    await unwrapBody(
      admin.api.put(`/employees/${approver.id}`, {name: approver.name, roles: ['employee']}),
    );

    expect(await listAssigneeNames(employee, request)).toEqual(['Meera Nair']);
  });

  test('deletion moves the request to the admins', async () => {
    const {organisation, manager, employee} = await createTeam(server);
    const request = await createLeaveRequest(employee);

    await deleteEmployee(organisation.admin, manager);

    expect(await listAssigneeNames(employee, request)).toEqual(['Meera Nair']);
  });

  test('deletion keeps a decision without its name and comment', async () => {
    const {organisation, manager, employee} = await createTeam(server);
    const request = await createLeaveRequest(employee);
    await rejectRequest(manager, 'leave', request.id);

    await deleteEmployee(organisation.admin, manager);

    const {progress} = await getLeaveRequest(employee, request.id);
    expect(progress.steps).toMatchObject([{status: 'rejected', approverName: null, comment: null}]);
  });
});
