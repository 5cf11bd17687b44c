import {describe, expect, test} from 'vitest';
import {createEmployee, createOrganisation} from '../../../../test/factories/accounts.js';
import {listApprovals, rejectRequest, sendDecision} from '../../../../test/factories/approvals.js';
import {enrolFace} from '../../../../test/factories/face.js';
import {
  createApprovedLeave,
  createLeaveRequest,
  createTeam,
} from '../../../../test/factories/leave.js';
import {createApprovedVisit, getVisit, rescheduleVisit} from '../../../../test/factories/visits.js';
import {getErrorOutcome} from '../../../../test/support/apiClient.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';

const server = setUpTestServer();

describe('GET /approvals', () => {
  test('lists the oldest request first and continues after nextCursor', async () => {
    const {manager, employee} = await createTeam(server);
    await createLeaveRequest(employee, {from: '2027-03-22'});
    await createLeaveRequest(employee, {from: '2027-03-08'});
    const firstPage = await manager.api.get('/approvals', {limit: 1});

    const secondPage = await manager.api.get('/approvals', {
      limit: 1,
      cursor: firstPage.body.nextCursor,
    });

    expect(secondPage.body).toMatchObject({
      items: [{requesterName: 'Arjun Rao', summary: {from: '2027-03-08'}}],
      nextCursor: null,
    });
  });

  test('filters by subject', async () => {
    const {manager, employee} = await createTeam(server);
    await createLeaveRequest(employee);

    expect(await listApprovals(manager, {subject: 'visit'})).toEqual([]);
  });

  test('moves a decided request to the past decisions', async () => {
    const {manager, employee} = await createTeam(server);
    const request = await createLeaveRequest(employee);

    await rejectRequest(manager, 'leave', request.id);

    expect(await listApprovals(manager)).toEqual([]);
    expect(await listApprovals(manager, {view: 'decided'})).toMatchObject([{status: 'rejected'}]);
  });

  test('drops the requests of a deactivated requester', async () => {
    const {admin, manager, employee} = await createTeam(server);
    await createLeaveRequest(employee);

    await admin.api.post(`/employees/${employee.id}/deactivate`);

    expect(await listApprovals(manager)).toEqual([]);
  });

  test("returns 400 for another list's cursor", async () => {
    const {manager} = await createTeam(server);
    const cursor = Buffer.from('["North Office"]').toString('base64url');

    const response = await manager.api.get('/approvals', {cursor});

    expect(response.status).toBe(400);
  });
});

describe('GET /approvals/counts', () => {
  test('counts only the requests that wait for the caller', async () => {
    const {manager, employee} = await createTeam(server);
    await createLeaveRequest(employee);
    await createLeaveRequest(manager);

    const response = await manager.api.get('/approvals/counts');

    expect(response.body).toEqual({total: 1, leave: 1, regularisation: 0, visit: 0});
  });
});

describe('GET /approvals/:subject/:subjectId', () => {
  test("holds the requester's portrait", async () => {
    const {manager, employee} = await createTeam(server);
    await enrolFace(employee);
    const request = await createLeaveRequest(employee);

    const {body} = await manager.api.get(`/approvals/leave/${request.id}`);

    expect(body.requester.portrait).toMatch(/^data:image\/jpeg;base64,/);
  });

  test('holds the balance that the leave is charged to', async () => {
    const {organisation, manager, employee} = await createTeam(server);
    await createApprovedLeave(organisation, employee, {from: '2027-03-08'}, manager);
    const request = await createLeaveRequest(employee);

    const {body} = await manager.api.get(`/approvals/leave/${request.id}`);

    expect(body.request.charges).toEqual([
      {year: 2027, days: 3, remainingDays: 19, yearlyDays: 20},
    ]);
  });

  test("holds who else in the requester's team is away", async () => {
    const {organisation, manager, employee} = await createTeam(server);
    const peer = await createEmployee(server, organisation, {
      name: 'Sam Lee',
      managerId: manager.id,
    });
    await createApprovedLeave(organisation, peer, {from: '2027-03-17'}, manager);
    await createApprovedLeave(organisation, peer, {from: '2027-03-18'}, manager);
    const request = await createLeaveRequest(employee);

    const {body} = await manager.api.get(`/approvals/leave/${request.id}`);

    expect(body.request.teamLeave).toMatchObject([{personName: 'Sam Lee', from: '2027-03-17'}]);
  });

  test('returns 403 NOT_APPROVER to a colleague', async () => {
    const {organisation, employee} = await createTeam(server);
    const colleague = await createEmployee(server, organisation);
    const request = await createLeaveRequest(employee);

    const response = await colleague.api.get(`/approvals/leave/${request.id}`);

    expect(getErrorOutcome(response)).toEqual([403, 'NOT_APPROVER']);
  });
});

describe('a new approval round', () => {
  async function createRescheduledVisit() {
    const organisation = await createOrganisation(server);
    const visit = await createApprovedVisit(server, organisation);
    await rescheduleVisit(visit.visitor, visit);
    return visit;
  }

  test('restarts at level 1 and keeps the earlier decisions', async () => {
    const {id, host} = await createRescheduledVisit();

    const {body} = await host.api.get(`/approvals/visit/${id}`);

    expect(body.progress).toMatchObject({
      approvalRound: 2,
      steps: [{level: 1, status: 'pending'}],
      earlierSteps: [{approvalRound: 1, status: 'approved'}],
    });
  });

  test('returns 409 to a decision on the earlier round', async () => {
    const {id, host} = await createRescheduledVisit();

    const response = await sendDecision(host, 'visit', id, {
      decision: 'approved',
      approvalRound: 1,
    });

    expect(getErrorOutcome(response)).toEqual([409, 'ALREADY_DECIDED']);
  });

  test('names no approver to the visitor', async () => {
    const {id, host, visitor} = await createRescheduledVisit();

    const {progress} = await getVisit(visitor, id);

    expect(JSON.stringify(progress)).not.toContain(host.name);
  });
});
