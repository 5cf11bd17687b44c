import {act, screen} from '@testing-library/react-native';
import {bluetoothState} from '../../../../test/bluetoothState.js';
import {
  advanceTimers,
  denyPermission,
  getTopLayer,
  pressButton,
  renderApp,
  typeInto,
} from '../../../../test/index.js';
import {enterPin, openKioskSettings, renderKiosk, sendReading} from '../../../../test/kiosk.js';

async function searchForThermometer() {
  await renderKiosk({hasThermometer: false});
  await openKioskSettings();
  await pressButton('Find a thermometer');
  await advanceTimers(5000);
}

describe('guard PIN', () => {
  test('keeps the settings closed after a wrong PIN', async () => {
    await renderKiosk();
    await pressButton('Kiosk settings');

    await enterPin('1111');

    expect(screen.getByText('Wrong PIN. 4 tries left.')).toBeOnTheScreen();
    expect(screen.queryByText('Leave kiosk mode')).toBeNull();
  });

  test('stays locked across a restart after five wrong PINs', async () => {
    const {server} = await renderKiosk({hasThermometer: false});
    await pressButton('Kiosk settings');
    await enterPin('1111'.repeat(5));
    await screen.unmountAsync();

    await renderApp({server});
    await pressButton('Kiosk settings');

    expect(screen.getByRole('button', {name: '2'})).toBeDisabled();
  });

  test('accepts a changed PIN', async () => {
    await renderKiosk();
    await openKioskSettings();
    await pressButton('Change PIN');
    await typeInto('New guard PIN', '1357');
    await typeInto('Repeat the PIN', '1357');
    await pressButton('Save');

    await pressButton('Kiosk settings');
    await enterPin('1357');

    expect(screen.getByText('Leave kiosk mode')).toBeOnTheScreen();
  });

  test('closes settings that were left open', async () => {
    await renderKiosk();
    await openKioskSettings();

    await advanceTimers(120_000);

    expect(screen.queryByText('Leave kiosk mode')).toBeNull();
  });

  test('replaces the settings sheet with the exit confirmation', async () => {
    await renderKiosk();
    await openKioskSettings();

    await pressButton('Leave kiosk mode');

    expect(screen.getAllByTestId('bottom-sheet')).toHaveLength(1);
    expect(screen.getByRole('button', {name: 'Leave'})).toBeOnTheScreen();
  });

  test('leaves kiosk mode and gives up the token', async () => {
    const {kiosk} = await renderKiosk();
    await openKioskSettings();

    await pressButton('Leave kiosk mode');
    await pressButton('Leave');

    expect(await screen.findByRole('button', {name: /gate kiosk/})).toBeOnTheScreen();
    expect((await kiosk.api.get('/gate/kiosk')).status).toBe(401);
  });
});

describe('thermometer', () => {
  test('lists the thermometers in range', async () => {
    await searchForThermometer();

    expect(screen.getByRole('button', {name: 'Pair with TAIDOC TD1241'})).toBeOnTheScreen();
  });

  test('shows a live reading after pairing', async () => {
    await searchForThermometer();
    await pressButton('Pair with TAIDOC TD1241');

    await sendReading(36.6);

    expect(screen.getByText('Latest reading: 36.6 °C')).toBeOnTheScreen();
  });

  test.each([
    ['none is in range', () => (bluetoothState.devices = []), /^No thermometer found/],
    ['Bluetooth is off', () => (bluetoothState.adapterState = 'PoweredOff'), /^Bluetooth is off/],
    ['Bluetooth is denied', () => denyPermission('bluetooth'), /isn’t allowed to use Bluetooth/],
  ])('says when %s', async (_, arrangeDevice, text) => {
    arrangeDevice();

    await searchForThermometer();

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('reconnects after the link drops', async () => {
    await renderKiosk();

    await act(async () => bluetoothState.indicationListener(new Error('disconnected'), null));

    expect(screen.getByText('Waiting for thermometer')).toBeOnTheScreen();
    expect(await screen.findByText('Thermometer connected')).toBeOnTheScreen();
  });

  test('disconnects a forgotten thermometer', async () => {
    await renderKiosk();
    await openKioskSettings();

    await pressButton('Forget thermometer');

    expect(getTopLayer().getByText('No thermometer')).toBeOnTheScreen();
    expect(bluetoothState.indicationListener).toBeNull();
  });
});
