import {createRegularisation} from '../../../test/factories/attendance.js';
import {
  createLeaveRequest,
  createTeam,
  createTeamWithLeave,
} from '../../../test/factories/leave.js';
import {createPendingVisit} from '../../../test/factories/visits.js';
import {checkPage, expect, pressDialogButton, test, waitForSocket} from '../support/index.js';

test('opens the oldest leave request with its balance and who else is away', async ({
  page,
  server,
  signIn,
}) => {
  const {manager, employee} = await createTeamWithLeave(server);
  await createLeaveRequest(employee, {from: '2027-04-12', to: '2027-04-16'});

  await signIn(manager, '/approvals');

  await expect(page.getByText('4 days left in 2027 after this')).toBeVisible();
  await expect(page.getByText('Tomás Alvarez')).toBeVisible();
  await checkPage(page, 'approval-leave');
});

test('opens on the first group that has a request', async ({page, server, signIn}) => {
  const {organisation, employee} = await createTeam(server);
  await createPendingVisit(server, organisation, {host: employee});

  await signIn(employee, '/approvals');

  await expect(page.getByText('ID verified', {exact: true})).toBeVisible();
  await checkPage(page, 'approval-visit');
});

test('approves a regularisation', async ({page, server, signIn}) => {
  const {manager, employee} = await createTeam(server);
  server.clock.setTime('2027-03-03T09:00:00Z');
  await createRegularisation(employee, {date: '2027-03-02'});
  await signIn(manager, '/approvals');

  await page.getByRole('button', {name: 'Approve'}).click();

  await expect(page.getByText('This request was approved.')).toBeVisible();
  await checkPage(page, 'approval-regularisation');
});

test('links to the next request after a decision', async ({page, server, signIn}) => {
  const {manager, employee} = await createTeam(server);
  await createLeaveRequest(employee);
  server.clock.advanceTime({minutes: 1});
  await createLeaveRequest(employee, {
    from: '2027-04-12',
    to: '2027-04-12',
    reason: 'Moving house',
  });
  await signIn(manager, '/approvals');
  await page.getByRole('button', {name: 'Approve'}).click();

  await page.getByRole('link', {name: 'Next request'}).click();

  await expect(page.getByText('Moving house')).toBeVisible();
});

test('does not report an empty inbox when the requests fail to load', async ({
  page,
  server,
  signIn,
}) => {
  const {manager} = await createTeam(server);
  await page.route(/api\/approval/, route => route.abort());

  await signIn(manager, '/approvals');

  await expect(page.getByRole('button', {name: 'Try again'})).toBeVisible();
  await expect(page.getByText('Nothing is waiting for you')).toBeHidden();
});

test('rejects only with a reason', async ({page, server, signIn}) => {
  const {manager, employee} = await createTeam(server);
  await createLeaveRequest(employee);
  await signIn(manager, '/approvals');
  await page.getByRole('button', {name: 'Reject'}).click();
  await pressDialogButton(page, 'Reject request');
  await expect(page.getByText('This is required')).toBeVisible();

  await page.getByLabel('Reason for rejecting').fill('Release week');
  await pressDialogButton(page, 'Reject request');

  await expect(page.getByText('This request was rejected.')).toBeVisible();
});

test('shows a new request without a reload', async ({page, server, signIn}) => {
  const {manager, employee} = await createTeam(server);
  await Promise.all([waitForSocket(page), signIn(manager, '/approvals')]);
  await expect(page.getByText('All caught up')).toBeVisible();
  await checkPage(page, 'approvals-empty');

  await createLeaveRequest(employee);

  await expect(page.getByRole('link', {name: 'Approvals, 1 waiting'})).toBeVisible();
});

test('shows the list and the detail as separate pages at phone width', async ({
  page,
  server,
  signIn,
}) => {
  const {manager} = await createTeamWithLeave(server);
  await page.setViewportSize({width: 360, height: 720});
  await signIn(manager, '/approvals');

  await page.getByRole('link', {name: 'Arjun Rao'}).click();

  await expect(page.getByRole('heading', {name: 'Leave request', level: 1})).toBeVisible();
});

test('keeps a typed reason when the window narrows', async ({page, server, signIn}) => {
  const {manager, employee} = await createTeam(server);
  await createLeaveRequest(employee);
  await signIn(manager, '/approvals');
  await page.getByRole('button', {name: 'Reject'}).click();
  await page.getByLabel('Reason for rejecting').fill('Release week');

  await page.setViewportSize({width: 800, height: 900});

  await expect(page).toHaveTitle(/Leave request/);
  await expect(page.getByLabel('Reason for rejecting')).toHaveValue('Release week');
});
