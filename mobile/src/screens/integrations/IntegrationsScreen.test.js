import Clipboard from '@react-native-clipboard/clipboard';
import {screen} from '@testing-library/react-native';
import {buildSinglePage} from '../../../../test/fakeServer/records.js';
import {
  pressButton,
  pressByRole,
  pressTab,
  setUpOrganisation,
  typeInto,
} from '../../../test/index.js';

const WEBHOOK_URL = 'https://hr.northwind.test/portico';

async function renderIntegrations() {
  const {server, renderAsAdmin} = await setUpOrganisation();
  await renderAsAdmin('Integrations');
  return server;
}

describe('API keys', () => {
  async function createApiKey() {
    await pressButton('Create API key');
    await typeInto('Key name', 'Payroll');
    await pressByRole('checkbox', 'Read attendance');
    await pressByRole('checkbox', 'Manage employees');
    await pressButton('Create API key');
  }

  test('requires at least one scope', async () => {
    await renderIntegrations();
    await pressButton('Create API key');

    await typeInto('Key name', 'Payroll');
    await pressButton('Create API key');

    expect(screen.getByText('Choose at least 1')).toBeOnTheScreen();
  });

  test('copies a new key to the clipboard', async () => {
    await renderIntegrations();
    await createApiKey();

    await pressButton('Copy: API key');

    expect(Clipboard.setString).toHaveBeenCalledWith(expect.stringMatching(/^pk_/));
  });

  test('lists a key without its token', async () => {
    await renderIntegrations();
    await createApiKey();

    await pressButton('Done');

    expect(screen.getByText('Payroll')).toBeOnTheScreen();
    expect(screen.queryByText(/^pk_/)).toBeNull();
  });

  test('revokes a key after confirmation', async () => {
    await renderIntegrations();
    await createApiKey();
    await pressButton('Done');

    await pressButton('Revoke key: Payroll');
    await pressButton('Revoke key');

    expect(screen.getByText('No API keys yet')).toBeOnTheScreen();
  });
});

describe('webhooks', () => {
  async function submitWebhook(url) {
    await pressTab('Webhooks');
    await pressButton('Add webhook');
    await typeInto('Address', url);
    await pressByRole('checkbox', 'Checked in');
    await pressByRole('checkbox', 'Leave approved');
    await pressButton('Add webhook');
  }

  async function openNewWebhook() {
    await submitWebhook(WEBHOOK_URL);
    await pressButton('Done');
    await pressButton('hr.northwind.test/portico');
  }

  test('refuses an address that is not a URL', async () => {
    await renderIntegrations();

    await submitWebhook('hr.northwind.test');

    expect(screen.getByText('Enter an address that starts with https://')).toBeOnTheScreen();
  });

  test('shows the signing secret of a new webhook', async () => {
    await renderIntegrations();

    await submitWebhook(WEBHOOK_URL);

    expect(screen.getByText(/^whsec_/)).toBeOnTheScreen();
  });

  test('lists a webhook with its events', async () => {
    await renderIntegrations();
    await submitWebhook(WEBHOOK_URL);

    await pressButton('Done');

    expect(screen.getByText('Checked in · Leave approved')).toBeOnTheScreen();
  });

  test('adds a test event to the delivery log', async () => {
    await renderIntegrations();
    await openNewWebhook();

    await pressButton('Send test event');

    expect(screen.getByText('Waiting to be sent')).toBeOnTheScreen();
  });

  test('shows why a delivery failed', async () => {
    const server = await renderIntegrations();
    const delivery = {
      id: server.createId(),
      eventType: 'leave.approved',
      status: 'failed',
      attemptCount: 8,
      responseStatus: null,
      failureReason: 'timeout',
      createdAt: '2027-02-26T14:20:00Z',
      lastAttemptAt: '2027-02-27T14:20:00Z',
    };
    server.stubRoute('GET /webhooks/:id/deliveries', buildSinglePage([delivery]));

    await openNewWebhook();

    expect(screen.getByText('No reply in time · 8 tries')).toBeOnTheScreen();
  });

  test('deletes a webhook after confirmation', async () => {
    await renderIntegrations();
    await openNewWebhook();

    await pressButton('Delete webhook');
    await pressButton('Delete webhook');

    expect(screen.getByText('No webhooks yet')).toBeOnTheScreen();
  });
});
