import {unwrapBody} from '../support/apiClient.js';
import {createEmployee, createOrganisation} from './accounts.js';
import {approveRequest, rejectRequest} from './approvals.js';

/** An organisation with a manager and one of their reports. Neither has the approver role. */
export async function createTeam(server, organisationOptions) {
  const organisation = await createOrganisation(server, organisationOptions);
  const manager = await createEmployee(server, organisation, {name: 'Lena Schmidt'});
  const employee = await createEmployee(server, organisation, {managerId: manager.id});
  return {organisation, admin: organisation.admin, manager, employee};
}

export async function getLeaveBalance(person, {name = 'Annual', year} = {}) {
  const {items} = await unwrapBody(person.api.get('/leave-balances', year && {year}));
  return items.find(balance => balance.name === name);
}

/** Returns the response, whatever its status. The default is Annual leave from 15 to 17 March. */
export async function applyForLeave(person, overrides = {}) {
  const typeId = overrides.typeId ?? (await getLeaveBalance(person)).typeId;
  const {from = '2027-03-15', to = overrides.from ?? '2027-03-17'} = overrides;
  const request = {typeId, from, to, halfDay: false, reason: 'Family wedding'};
  return person.api.post('/leave-requests', {...request, ...overrides});
}

export function createLeaveRequest(person, overrides) {
  return unwrapBody(applyForLeave(person, overrides));
}

export async function createApprovedLeave(
  organisation,
  person,
  overrides,
  approver = organisation.admin,
) {
  const request = await createLeaveRequest(person, overrides);
  return {...request, ...(await approveRequest(approver, 'leave', request.id))};
}

export function getLeaveRequest(person, requestId) {
  return unwrapBody(person.api.get(`/leave-requests/${requestId}`));
}

export async function listLeaveRequests(person) {
  return (await unwrapBody(person.api.get('/leave-requests'))).items;
}

export function createLeaveType({admin}, overrides) {
  return unwrapBody(admin.api.post('/leave-types', {name: 'Study', yearlyDays: 2, ...overrides}));
}

export function createHoliday({admin}, overrides) {
  return unwrapBody(
    admin.api.post('/holidays', {date: '2027-03-26', name: 'Good Friday', ...overrides}),
  );
}

export function setWorkingDays({admin}, workingDays) {
  return unwrapBody(admin.api.put('/working-week', {workingDays}));
}

/** Returns the response, whatever its status. */
export function cancelLeave(person, requestId) {
  return person.api.post(`/leave-requests/${requestId}/cancel`);
}

/** A team whose March 2027 holds a holiday, team leave, and own requests in three statuses. */
export async function createTeamWithLeave(server) {
  const team = await createTeam(server);
  const {organisation, manager, employee} = team;
  const peer = await createEmployee(server, organisation, {
    name: 'Tomás Alvarez',
    managerId: manager.id,
  });
  const {typeId} = await getLeaveBalance(employee, {name: 'Casual'});
  await createHoliday(organisation);
  await createApprovedLeave(organisation, manager, {from: '2027-03-04', to: '2027-03-05'});
  await createApprovedLeave(organisation, peer, {from: '2027-03-17', to: '2027-03-23'}, manager);
  const approvedRequest = await createApprovedLeave(organisation, employee, {}, manager);
  const rejectedRequest = await createLeaveRequest(employee, {from: '2027-03-10'});
  await rejectRequest(manager, 'leave', rejectedRequest.id, 'The audit is on that day');
  const pendingRequest = await createLeaveRequest(employee, {
    typeId,
    from: '2027-03-22',
    to: '2027-03-23',
    reason: 'Moving house',
  });
  return {...team, approvedRequest, rejectedRequest, pendingRequest};
}
