import {screen} from '@testing-library/react-native';
import {getUniqueId} from 'react-native-device-info';
import {createOrganisation} from '../../../../../test/factories/accounts.js';
import {createKiosk} from '../../../../../test/factories/gate.js';
import {createFakeServer, pressButton, renderApp, typeInto} from '../../../../test/index.js';

async function submitPairing({typedCode, pinConfirmation = '2468'} = {}) {
  const server = createFakeServer();
  const {pairingCode} = await createKiosk(await createOrganisation(server));
  await renderApp({server});
  await pressButton(/gate kiosk/);
  await typeInto('Pairing code', typedCode ?? pairingCode);
  await typeInto('New guard PIN', '2468');
  await typeInto('Repeat the PIN', pinConfirmation);
  await pressButton('Start kiosk');
  return server;
}

test('starts the kiosk of the code', async () => {
  await submitPairing();

  expect(await screen.findByText('North Office · Main gate')).toBeOnTheScreen();
});

test("sends the device's identity but not the PIN", async () => {
  getUniqueId.mockResolvedValueOnce('lobby-tablet');

  const server = await submitPairing();

  const [{body}] = server.listRequests('POST /kiosks/pair');
  expect(body).toEqual({pairingCode: expect.any(String), deviceId: 'lobby-tablet'});
});

test('explains a refused code', async () => {
  await submitPairing({typedCode: 'AAAA-2222'});

  expect(await screen.findByText(/^This code is wrong, used or expired/)).toBeOnTheScreen();
});

test('refuses two different PINs', async () => {
  await submitPairing({pinConfirmation: '2469'});

  expect(screen.getByText('The two PINs differ')).toBeOnTheScreen();
});
