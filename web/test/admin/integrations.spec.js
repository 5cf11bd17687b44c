import {once} from 'node:events';
import {createServer} from 'node:http';
import {createOrganisation} from '../../../test/factories/accounts.js';
import {unwrapBody} from '../../../test/support/apiClient.js';
import {checkPage, expect, pressDialogButton, test, waitForSocket} from '../support/index.js';

test.use({serverOptions: {environment: {ALLOW_PRIVATE_WEBHOOKS: 'true'}}});

const receiver = createServer((_request, response) => response.writeHead(204).end());
const getReceiverUrl = () => `http://127.0.0.1:${receiver.address().port}/portico`;
let admin;

function createWebhook() {
  const eventTypes = ['attendance.checked_in', 'attendance.checked_out'];
  return unwrapBody(admin.api.post('/webhooks', {url: getReceiverUrl(), eventTypes}));
}

test.beforeAll(() => once(receiver.listen(0, '127.0.0.1'), 'listening'));
test.afterAll(() => receiver.close());

test.beforeEach(async ({server}) => {
  ({admin} = await createOrganisation(server));
});

test('shows a working API key once', async ({page, server, signIn}) => {
  await signIn(admin, '/admin/integrations');
  await expect(page.getByText('No API keys yet')).toBeVisible();
  await checkPage(page, 'integrations-empty');
  await page.getByRole('button', {name: 'Create API key'}).click();
  await page.getByLabel('Key name').fill('Payroll');
  await page.getByRole('checkbox', {name: 'Read employees'}).check();
  await checkPage(page, 'api-key-form');

  await pressDialogButton(page, 'Create API key');
  const token = await page.getByRole('dialog').getByRole('code').textContent();
  await checkPage(page, 'api-key-secret');
  await pressDialogButton(page, 'Done');

  expect((await server.createClient(token).get('/v1/employees')).status).toBe(200);
  await expect(page.getByText(token)).toBeHidden();
});

test('revokes an API key', async ({page, server, signIn}) => {
  const scopes = ['attendance:read', 'employees:read', 'employees:write'];
  const {token} = await unwrapBody(admin.api.post('/api-keys', {name: 'Payroll', scopes}));
  await createWebhook();
  await signIn(admin, '/admin/integrations');
  await expect(page.getByRole('row', {name: /Payroll/})).toBeVisible();
  await checkPage(page, 'integrations');

  await page.getByRole('button', {name: 'Revoke key'}).click();
  await pressDialogButton(page, 'Revoke key');

  await expect(page.getByText('No API keys yet')).toBeVisible();
  expect((await server.createClient(token).get('/v1/employees')).status).toBe(401);
});

test('shows the signing secret of a new webhook', async ({page, signIn}) => {
  await signIn(admin, '/admin/integrations');
  await page.getByRole('button', {name: 'Add webhook'}).click();
  await page.getByLabel('Address').fill(getReceiverUrl());
  await page.getByRole('checkbox', {name: 'Checked in'}).check();

  await pressDialogButton(page, 'Add webhook');

  await expect(page.getByRole('dialog').getByRole('code')).toHaveText(/^whsec_/);
});

test('logs the delivery of a test event', async ({page, server, signIn}) => {
  const {id} = await createWebhook();
  await Promise.all([waitForSocket(page), signIn(admin, `/admin/integrations/webhooks/${id}`)]);
  await page.getByRole('button', {name: 'Send test event'}).click();
  await expect(page.getByRole('row', {name: /Test event.*Pending/})).toBeVisible();

  await server.runQueuedJobs();

  await expect(page.getByRole('row', {name: /Replied 204.*Delivered/})).toBeVisible();
  await checkPage(page, 'webhook');
});

test('deletes a webhook', async ({page, signIn}) => {
  const {id} = await createWebhook();
  await signIn(admin, `/admin/integrations/webhooks/${id}`);

  await page.getByRole('button', {name: 'Delete webhook'}).click();
  await pressDialogButton(page, 'Delete webhook');

  await expect(page.getByText('No webhooks yet')).toBeVisible();
});
