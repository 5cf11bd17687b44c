import {screen} from '@testing-library/react-native';
import {createOrganisation} from '../../../../test/factories/accounts.js';
import {createKiosk, createPairedKiosk, pairKiosk} from '../../../../test/factories/gate.js';
import {
  advanceTimers,
  createFakeServer,
  pressButton,
  renderApp,
  typeInto,
} from '../../../test/index.js';

const CODE_PATTERN = /^\w{4}-\w{4}$/;

async function renderKiosks({hasKiosks = true} = {}) {
  const server = createFakeServer();
  const organisation = await createOrganisation(server);
  if (hasKiosks) {
    await createPairedKiosk(server, organisation);
    await createKiosk(organisation, {name: 'Loading bay', cameraType: 'webcam'});
  }
  await renderApp({server, person: organisation.admin, screen: 'Kiosks'});
  return server;
}

async function addKiosk() {
  await pressButton('Add a kiosk');
  await typeInto('Name', 'Side gate');
  await pressButton('Get pairing code');
}

test('invites the admin to add the first kiosk', async () => {
  await renderKiosks({hasKiosks: false});

  expect(await screen.findByText('No kiosks yet')).toBeOnTheScreen();
});

test('lists each kiosk with its status', async () => {
  await renderKiosks();

  expect(await screen.findByRole('button', {name: /Main gate/})).toHaveTextContent(/Online/);
  expect(screen.getByRole('button', {name: /Loading bay/})).toHaveTextContent(/Not paired/);
});

test('requires a name', async () => {
  await renderKiosks();
  await pressButton('Add a kiosk');

  await pressButton('Get pairing code');

  expect(screen.getByText('This is required')).toBeOnTheScreen();
});

test('shows the pairing code of a new kiosk', async () => {
  await renderKiosks();

  await addKiosk();

  expect(await screen.findByText(CODE_PATTERN)).toBeOnTheScreen();
});

test('offers a new code once the code has expired', async () => {
  await renderKiosks();
  await addKiosk();

  await advanceTimers(600_000);

  expect(screen.getByText('This code has expired.')).toBeOnTheScreen();
});

test('confirms that the device has paired', async () => {
  const server = await renderKiosks();
  await addKiosk();

  await pairKiosk(server, screen.getByText(CODE_PATTERN).props.children);
  await advanceTimers(31_000);

  expect(await screen.findByText('Kiosk paired')).toBeOnTheScreen();
});

test('does not offer to revoke an unpaired kiosk', async () => {
  await renderKiosks();

  await pressButton(/Loading bay/);

  expect(screen.getByText('New pairing code')).toBeOnTheScreen();
  expect(screen.queryByText('Revoke')).toBeNull();
});

test('revokes a kiosk after a confirmation', async () => {
  await renderKiosks();
  await pressButton(/Main gate/);

  await pressButton(/Revoke/);
  await pressButton('Revoke');

  expect(await screen.findByText('Revoked')).toBeOnTheScreen();
});
