import {createOrganisation} from '../factories/accounts.js';
import {createActivity, listActivities, submitActivity} from '../factories/activities.js';
import {
  approveRequest,
  createApprover,
  listApprovals,
  rejectRequest,
  sendDecision,
  setApprovalChain,
} from '../factories/approvals.js';
import {
  applyForLeave,
  cancelLeave,
  createApprovedLeave,
  createHoliday,
  createLeaveRequest,
  createLeaveType,
  createTeam,
  getLeaveRequest,
  listLeaveRequests,
  setWorkingDays,
} from '../factories/leave.js';
import {setUpContractSuite} from './contractSuite.js';

const testContract = setUpContractSuite();

testContract('leave requests', async server => {
  const {organisation, manager, employee} = await createTeam(server);
  const {id: typeId} = await createLeaveType(organisation);
  await createHoliday(organisation);
  await createApprovedLeave(organisation, manager);
  await applyForLeave(employee, {typeId});
  await applyForLeave(employee, {from: '2027-03-07'});
  await applyForLeave(employee, {from: '2031-03-03'});
  const request = await createLeaveRequest(employee);
  await applyForLeave(employee);
  await employee.api.get('/leave-calendar', {month: '2027-03'});
  await listLeaveRequests(employee);
  await cancelLeave(employee, request.id);
  await cancelLeave(employee, request.id);
  await getLeaveRequest(employee, request.id);
});

testContract('approval decisions', async server => {
  const {organisation, manager, employee} = await createTeam(server);
  const approver = await createApprover(server, organisation);
  await setApprovalChain(organisation, 'leave', ['manager', [approver]]);
  const {id} = await createLeaveRequest(employee);
  await listApprovals(manager);
  await manager.api.get('/approvals/counts');
  await manager.api.get(`/approvals/leave/${id}`);
  await approver.api.get(`/approvals/leave/${id}`);
  await sendDecision(approver, 'leave', id);
  await approveRequest(manager, 'leave', id);
  await sendDecision(manager, 'leave', id);
  await sendDecision(approver, 'leave', id, {decision: 'rejected'});
  await rejectRequest(approver, 'leave', id);
  await listApprovals(approver, {view: 'decided'});
  await approver.api.get(`/approvals/leave/${id}`);
});

testContract('approval chains', async server => {
  const {organisation, admin, employee} = await createTeam(server);
  await setApprovalChain(organisation, 'visit', ['host', [admin]]);
  await admin.api.put('/approval-chains/leave', {
    levels: [{kind: 'people', approverIds: [employee.id]}],
  });
  await admin.api.get('/approval-chains');
});

testContract('leave policy', async server => {
  const organisation = await createOrganisation(server);
  const {api} = organisation.admin;
  const {typeId} = await createLeaveRequest(organisation.admin);
  await api.post('/leave-types', {name: 'Annual', yearlyDays: 1});
  await api.put(`/leave-types/${typeId}`, {name: 'Vacation', yearlyDays: 25});
  await api.delete(`/leave-types/${typeId}`);
  await api.get('/leave-types', {includeArchived: true});
  await api.post(`/leave-types/${typeId}/restore`);
  const holiday = await createHoliday(organisation);
  await api.post('/holidays', holiday);
  await api.put(`/holidays/${holiday.id}`, {...holiday, name: 'Spring holiday'});
  await api.get('/holidays', {year: 2027});
  await api.delete(`/holidays/${holiday.id}`);
  await setWorkingDays(organisation, [1, 2, 3, 4]);
});

testContract('activities', async server => {
  const {admin} = await createOrganisation(server);
  await submitActivity(admin, {lat: 0});
  const activity = await createActivity(admin, {
    note: 'Second floor',
    recordedOfflineAt: '2027-03-01T08:00:00Z',
  });
  await listActivities(admin);
  await admin.api.get(`/activities/${activity.id}`);
  await admin.api.get('/activities/today-count');
});
