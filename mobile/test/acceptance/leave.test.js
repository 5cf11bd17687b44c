import {screen} from '@testing-library/react-native';
import {createApprover, setApprovalChain} from '../../../test/factories/approvals.js';
import {createLeaveType, createTeam, listLeaveRequests} from '../../../test/factories/leave.js';
import {
  createFakeServer,
  pickDate,
  pressButton,
  pressByRole,
  pressTab,
  renderApp,
} from '../index.js';

async function applyForThreeDays(typeName) {
  await pressTab('Leave');
  await pressButton('Apply');
  await pressByRole('radio', typeName);
  await pickDate('From', '2027-03-15');
  await pickDate('To', '2027-03-17');
  await pressButton('Send request');
}

async function restartAppAs(server, person) {
  await screen.unmountAsync();
  await renderApp({server, person});
}

async function approveFromInbox() {
  await pressTab(/Approvals/);
  await pressButton(/Arjun Rao/);
  await pressButton('Approve');
}

test('acceptance check 6: applying for 3 days against a balance of 2 is refused', async () => {
  const server = createFakeServer();
  const {organisation, employee} = await createTeam(server);
  await createLeaveType(organisation, {name: 'Study', yearlyDays: 2});
  await renderApp({server, person: employee});

  await applyForThreeDays('Study');

  expect(
    await screen.findByText('Not enough leave balance for 2027: 3 requested, 2 left.'),
  ).toBeVisible();
  expect(await listLeaveRequests(employee)).toEqual([]);
});

test('acceptance check 7: leave passes two levels and appears in the calendar', async () => {
  const server = createFakeServer();
  const {organisation, manager, employee} = await createTeam(server);
  const approver = await createApprover(server, organisation);
  await setApprovalChain(organisation, 'leave', ['manager', [approver]]);
  await renderApp({server, person: employee});
  await applyForThreeDays('Annual');

  await restartAppAs(server, manager);
  await approveFromInbox();
  expect(await screen.findByText('Waiting for Priya Shah')).toBeVisible();
  expect(await listLeaveRequests(employee)).toMatchObject([{status: 'pending', level: 2}]);

  await restartAppAs(server, approver);
  await approveFromInbox();

  await restartAppAs(server, employee);
  await pressTab('Leave');
  expect(await screen.findByRole('button', {name: /15–17 March/})).toHaveTextContent(/Approved/);
  expect(screen.getByRole('button', {name: 'Tuesday, 16 March. Your leave'})).toBeVisible();
});
