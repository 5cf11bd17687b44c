import {ApiError} from '@portico/domain/errors';
import {fireEvent, screen} from '@testing-library/react-native';
import {createEmployee, createOrganisation} from '../../../test/factories/accounts.js';
import {createRegularisation} from '../../../test/factories/attendance.js';
import {createWebhook} from '../../../test/factories/integrations.js';
import {createLeaveRequest} from '../../../test/factories/leave.js';
import {bookVisit, createApprovedVisit, createVisitor} from '../../../test/factories/visits.js';
import {buildSinglePage} from '../../../test/fakeServer/records.js';
import {advanceTimers, createFakeServer, renderApp} from '../../test/index.js';

// Every read except that of the session, without which no screen opens.
const DATA_ROUTES = 'GET /(?!me$).*';

/** Each row is the screen name, the role that opens it, and a function that returns its params. */
const DATA_SCREENS = [
  ['Home', 'employee'],
  ['Attendance', 'employee'],
  ['AttendanceDay', 'employee', () => ({date: '2027-03-01'})],
  ['Regularisations', 'employee'],
  ['RegularisationDetail', 'employee', ({regularisation}) => ({id: regularisation.id})],
  ['Leave', 'employee'],
  ['LeaveForm', 'employee'],
  ['LeaveRequestDetail', 'employee', ({leaveRequest}) => ({id: leaveRequest.id})],
  ['Activities', 'employee'],
  ['Notifications', 'employee'],
  ['FaceSettings', 'employee'],
  ['Visits', 'visitor'],
  ['VisitDetail', 'visitor', ({visit}) => ({id: visit.id})],
  ['VisitCard', 'visitor', ({visit}) => ({id: visit.id})],
  ['BookVisit', 'visitor', ({visit}) => ({visitId: visit.id})],
  ['Approvals', 'admin'],
  ['ApprovalDetail', 'admin', ({leaveRequest}) => ({subject: 'leave', id: leaveRequest.id})],
  ['TeamAttendance', 'admin'],
  ['HostedVisits', 'admin'],
  ['HostedVisitDetail', 'admin', ({visit}) => ({id: visit.id})],
  ['Overview', 'admin'],
  ['Setup', 'admin'],
  ['Organisation', 'admin'],
  ['Sites', 'admin'],
  ['Employees', 'admin'],
  ['EmployeeDetail', 'admin', ({employee}) => ({id: employee.id})],
  ['AttendanceSheet', 'admin'],
  ['ApprovalChains', 'admin'],
  ['LeavePolicy', 'admin'],
  ['AdminVisits', 'admin'],
  ['Kiosks', 'admin'],
  ['GateLog', 'admin'],
  ['OnSite', 'admin'],
  ['Security', 'admin'],
  ['IdReview', 'admin', ({govId}) => ({id: govId.id})],
  ['Integrations', 'admin'],
  ['WebhookDetail', 'admin', ({webhook}) => ({id: webhook.id})],
  ['AuditLog', 'admin'],
  ['DeletionRequests', 'admin'],
];

async function createRecords(server) {
  const organisation = await createOrganisation(server);
  const {admin} = organisation;
  const employee = await createEmployee(server, organisation, {managerId: admin.id});
  const visit = await createApprovedVisit(server, organisation);
  const unverifiedVisitor = await createVisitor(server, {idStatus: 'manual_review'});
  await bookVisit(unverifiedVisitor, organisation);
  return {
    admin,
    employee,
    visitor: visit.visitor,
    visit,
    leaveRequest: await createLeaveRequest(employee),
    regularisation: await createRegularisation(employee),
    webhook: await createWebhook(organisation, 'https://payroll.example.test/portico'),
    govId: unverifiedVisitor.govId,
  };
}

/** The fake server has no route for these reports. */
function stubEmptyReports(server) {
  const emptyPage = buildSinglePage([]);
  const counts = {employeeCount: 0, visitorCount: 0};
  server.stubRoute('GET /audit-events', emptyPage);
  server.stubRoute('GET /security/attempts', emptyPage);
  server.stubRoute('GET /on-site', {...emptyPage, ...counts, generatedAt: server.clock.now()});
  server.stubRoute('GET /overview', {
    ...counts,
    date: '2027-03-01',
    checkedInCount: 0,
    onLeaveCount: 0,
    notInCount: 0,
    expectedVisitorCount: 0,
    trend: [],
    attention: [],
  });
}

const listRetryButtons = () => screen.queryAllByRole('button', {name: /try again/i});

describe.each(DATA_SCREENS)('%s', (screenName, role, getParams = () => undefined) => {
  /** Opens the screen with `reply` as the stub of DATA_ROUTES, and returns the stub's remover. */
  async function renderWithStub(reply) {
    const server = createFakeServer();
    const records = await createRecords(server);
    stubEmptyReports(server);
    const removeStub = server.stubRoute(DATA_ROUTES, reply);
    await renderApp({
      server,
      person: records[role],
      screen: screenName,
      params: getParams(records),
    });
    await advanceTimers(0);
    return removeStub;
  }

  test('shows a skeleton while loading', async () => {
    await renderWithStub(() => new Promise(() => {}));

    expect(screen.getAllByLabelText('Loading')[0]).toBeBusy();
  });

  test('loads on a retry after a server error', async () => {
    const removeStub = await renderWithStub(new ApiError('INTERNAL_ERROR', 'stubbed failure'));
    removeStub();

    fireEvent.press(listRetryButtons()[0]);
    await advanceTimers(0);

    expect(listRetryButtons()).toHaveLength(0);
    expect(screen.queryByText('This didn’t load')).not.toBeOnTheScreen();
    expect(screen.queryAllByLabelText('Loading')).toHaveLength(0);
  });
});
