import {expect, test} from 'vitest';
import {approveRequest, createApprover, setApprovalChain} from '../factories/approvals.js';
import {
  applyForLeave,
  createLeaveRequest,
  createLeaveType,
  createTeam,
  listLeaveRequests,
} from '../factories/leave.js';
import {getErrorOutcome} from '../support/apiClient.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = setUpTestServer();

test('acceptance check 6: applying for 3 days against a balance of 2 is refused', async () => {
  const {organisation, employee} = await createTeam(server);
  const {id: typeId} = await createLeaveType(organisation, {yearlyDays: 2});

  const response = await applyForLeave(employee, {typeId, from: '2027-03-15', to: '2027-03-17'});

  expect(getErrorOutcome(response)).toEqual([422, 'INSUFFICIENT_LEAVE_BALANCE']);
  expect(await listLeaveRequests(employee)).toEqual([]);
});

test('acceptance check 7: leave passes two levels and appears in the calendar', async () => {
  const {organisation, manager, employee} = await createTeam(server);
  const approver = await createApprover(server, organisation);
  await setApprovalChain(organisation, 'leave', ['manager', [approver]]);
  const {id} = await createLeaveRequest(employee, {from: '2027-03-15', to: '2027-03-17'});

  expect(await approveRequest(manager, 'leave', id)).toEqual({status: 'pending', level: 2});
  expect(await listLeaveRequests(employee)).toMatchObject([{status: 'pending', level: 2}]);
  expect(await approveRequest(approver, 'leave', id)).toEqual({status: 'approved', level: 2});

  const {body: calendar} = await employee.api.get('/leave-calendar', {month: '2027-03'});
  expect(calendar.ownLeave).toMatchObject([
    {from: '2027-03-15', to: '2027-03-17', status: 'approved'},
  ]);
});
