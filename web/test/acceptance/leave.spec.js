import {createApprover, setApprovalChain} from '../../../test/factories/approvals.js';
import {createLeaveType, createTeam, listLeaveRequests} from '../../../test/factories/leave.js';
import {fillLeaveForm} from '../leave/leaveSteps.js';
import {expect, pressDialogButton, test, waitForSocket} from '../support/index.js';

const THREE_DAYS = {from: '2027-03-15', to: '2027-03-17'};

test('acceptance check 6: applying for 3 days against a balance of 2 is refused', async ({
  page,
  server,
  signIn,
}) => {
  const {organisation, employee} = await createTeam(server);
  await createLeaveType(organisation, {name: 'Study', yearlyDays: 2});
  await signIn(employee, '/leave');
  await fillLeaveForm(page, {typeName: 'Study', ...THREE_DAYS});

  await pressDialogButton(page, 'Send request');

  await expect(
    page.getByText('Not enough leave balance for 2027: 3 requested, 2 left.'),
  ).toBeVisible();
  expect(await listLeaveRequests(employee)).toEqual([]);
});

test('acceptance check 7: leave passes two levels and appears in the calendar', async ({
  page,
  server,
  signIn,
  openPageAs,
}) => {
  const {organisation, manager, employee} = await createTeam(server);
  const approver = await createApprover(server, organisation);
  await setApprovalChain(organisation, 'leave', ['manager', [approver]]);
  await Promise.all([waitForSocket(page), signIn(employee, '/leave')]);
  await fillLeaveForm(page, THREE_DAYS);
  await pressDialogButton(page, 'Send request');
  await expect(page.getByText('Leave request sent')).toBeVisible();

  const managerPage = await openPageAs(manager, '/approvals');
  await managerPage.getByRole('button', {name: 'Approve'}).click();
  await expect(page.getByText('Pending · level 2')).toBeVisible();

  const approverPage = await openPageAs(approver, '/approvals');
  await approverPage.getByRole('button', {name: 'Approve'}).click();
  await expect(page.getByText('Approved', {exact: true})).toBeVisible();
  await expect(
    page.getByRole('button', {name: 'Tuesday, 16 March. Your leave', exact: true}),
  ).toBeVisible();
});
