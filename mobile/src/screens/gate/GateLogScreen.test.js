import {ApiError} from '@portico/domain/errors';
import {screen} from '@testing-library/react-native';
import {checkAtGate} from '../../../../test/factories/gate.js';
import {createGateScenario} from '../../../../test/factories/gateScenario.js';
import {
  createFakeServer,
  pickDate,
  pressButton,
  pressByRole,
  renderApp,
  selectOption,
} from '../../../test/index.js';

async function renderGateLog({hasEvents = true, server = createFakeServer()} = {}) {
  const {admin, kiosk, visit} = await createGateScenario(server);
  if (hasEvents) {
    await admin.api.post(`/visits/${visit.id}/manual-check-in`, {comment: 'Flat phone battery'});
    await kiosk.api.post('/gate/scan', {qrPayload: 'not a visitor card'});
    await checkAtGate(kiosk, visit, {tempC: 38.1});
    await checkAtGate(kiosk, visit, {tempC: 36.5, temperatureSource: 'manual'});
  }
  await renderApp({server, person: admin, screen: 'GateLog'});
}

test('shows each check with its temperature and result', async () => {
  await renderGateLog();

  expect(await screen.findByText('36.5 °C · manual temp')).toBeOnTheScreen();
  expect(screen.getByText('Denied · Temperature')).toBeOnTheScreen();
  expect(screen.getByText('Meera Nair: Flat phone battery')).toBeOnTheScreen();
});

test('filters by result', async () => {
  await renderGateLog();

  await pressByRole('radio', 'Denied');

  expect(await screen.findAllByText(/^Today/)).toHaveLength(2);
});

test('filters by reason', async () => {
  await renderGateLog();
  await pressButton('Filters');

  await selectOption('Reason', 'Invalid QR');

  expect(await screen.findAllByText(/^Today/)).toHaveLength(1);
});

test('offers to clear filters that match nothing', async () => {
  await renderGateLog();
  await pressButton('Filters');

  await pickDate('Date', '2027-02-01');
  await pressButton('Done');

  expect(await screen.findByRole('button', {name: 'Clear filters'})).toBeOnTheScreen();
});

test('explains an empty log', async () => {
  await renderGateLog({hasEvents: false});

  expect(await screen.findByText('Nobody has come to the gate yet')).toBeOnTheScreen();
});

test('offers a retry when the log fails to load', async () => {
  const server = createFakeServer();
  server.stubRoute('GET /gate-events', new ApiError('INTERNAL_ERROR', 'simulated failure'));

  await renderGateLog({server});

  expect(await screen.findByRole('button', {name: 'Try again'})).toBeOnTheScreen();
});
