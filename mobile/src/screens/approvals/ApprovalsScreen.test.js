import {screen} from '@testing-library/react-native';
import {createEmployee} from '../../../../test/factories/accounts.js';
import {setApprovalChain} from '../../../../test/factories/approvals.js';
import {createRegularisation} from '../../../../test/factories/attendance.js';
import {
  createLeaveRequest,
  createTeam,
  createTeamWithLeave,
} from '../../../../test/factories/leave.js';
import {createPendingVisit, createVisitor} from '../../../../test/factories/visits.js';
import {
  createFakeServer,
  pressButton,
  pressByRole,
  renderApp,
  typeInto,
} from '../../../test/index.js';

const LONG_NAME = 'María de los Ángeles Fernández-Villaverde Montenegro Salazar';
let server;

beforeEach(() => {
  server = createFakeServer();
});

const renderInbox = person => renderApp({server, person, screen: 'Approvals'});

async function openLeaveRequest() {
  const {manager} = await createTeamWithLeave(server);
  await renderInbox(manager);
  await pressButton(/Arjun Rao/);
}

async function renderInboxWithVisit(idStatus) {
  const {organisation, admin, employee} = await createTeam(server);
  await setApprovalChain(organisation, 'visit', ['host', [admin]]);
  const visitor = await createVisitor(server, {idStatus});
  await createPendingVisit(server, organisation, {visitor, host: employee});
  await renderInbox(employee);
}

describe('inbox', () => {
  test('counts the waiting requests on the tab', async () => {
    const {organisation, manager} = await createTeamWithLeave(server);
    await createLeaveRequest(
      await createEmployee(server, organisation, {name: LONG_NAME, managerId: manager.id}),
    );

    await renderInbox(manager);

    expect(await screen.findByRole('tab', {name: 'Approvals', value: {text: /^2 /}})).toBeVisible();
  });

  test('opens on the first group that has a request', async () => {
    await renderInboxWithVisit('failed');

    expect(await screen.findByRole('tab', {name: /Visits/, selected: true})).toBeVisible();
  });

  test('says when nothing is waiting', async () => {
    const {manager} = await createTeam(server);

    await renderInbox(manager);

    expect(await screen.findByText('All caught up')).toBeVisible();
  });

  test('lists past decisions', async () => {
    const {manager} = await createTeamWithLeave(server);
    await renderInbox(manager);

    await pressByRole('radio', 'Past decisions');

    expect(await screen.findByRole('button', {name: /10 March/})).toHaveTextContent(/Rejected/);
  });
});

describe('detail', () => {
  test('shows the balance and who else is away for leave', async () => {
    await openLeaveRequest();

    expect(await screen.findByText('4 days left in 2027 after this')).toBeVisible();
    expect(screen.getByText('Tomás Alvarez')).toBeVisible();
  });

  test('shows the requested times for a regularisation', async () => {
    const {manager, employee} = await createTeam(server);
    server.clock.setTime('2027-03-03T09:00:00Z');
    await createRegularisation(employee, {date: '2027-03-02', inTime: '08:45'});
    await renderInbox(manager);

    await pressButton(/Arjun Rao/);

    expect(await screen.findByText('08:45')).toBeVisible();
  });

  test('enables Approve for a visitor whose ID is verified', async () => {
    await renderInboxWithVisit('verified');

    await pressButton(/Daniel Okafor/);

    expect(await screen.findByRole('button', {name: 'Approve'})).toBeEnabled();
  });

  test('disables Approve for a visitor whose ID is not verified', async () => {
    await renderInboxWithVisit('failed');

    await pressButton(/Daniel Okafor/);

    expect(await screen.findByRole('button', {name: 'Approve'})).toBeDisabled();
  });

  test('asks for a reason before rejecting', async () => {
    await openLeaveRequest();
    await pressButton('Reject');

    await pressButton('Reject request');

    expect(screen.getByText('This is required')).toBeVisible();
  });

  test('rejects with a reason', async () => {
    await openLeaveRequest();
    await pressButton('Reject');
    await typeInto('Reason for rejecting', 'Tomás is already away');

    await pressButton('Reject request');

    expect(await screen.findByText('This request was rejected.')).toBeVisible();
  });

  test('continues to the next waiting request after a decision', async () => {
    const {manager, employee} = await createTeam(server);
    const {id} = await createLeaveRequest(employee);
    await createLeaveRequest(employee, {from: '2027-03-22', reason: 'Dentist'});
    const params = {subject: 'leave', id};
    await renderApp({server, person: manager, screen: 'ApprovalDetail', params});
    await pressButton('Approve');

    await pressButton('Next request');

    expect(await screen.findByText('Dentist')).toBeVisible();
  });

  test('returns to the inbox after the last decision', async () => {
    await openLeaveRequest();
    await pressButton('Approve');

    await pressButton('Done');

    expect(await screen.findByText('All caught up')).toBeVisible();
  });

  test('offers no retry for a request that does not exist', async () => {
    const {manager} = await createTeam(server);
    const params = {subject: 'leave', id: server.createId()};

    await renderApp({server, person: manager, screen: 'ApprovalDetail', params});

    await screen.findByText(/^We couldn’t find that/);
    expect(screen.queryByRole('button', {name: 'Try again'})).not.toBeOnTheScreen();
  });

  test('tells a colleague that the request is not theirs', async () => {
    const {employee, pendingRequest} = await createTeamWithLeave(server);

    await renderApp({
      server,
      person: employee,
      screen: 'ApprovalDetail',
      params: {subject: 'leave', id: pendingRequest.id},
    });

    expect(await screen.findByText('This request isn’t yours to decide.')).toBeVisible();
  });
});
