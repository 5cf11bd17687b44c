import {screen} from '@testing-library/react-native';
import {pressButton, renderApp, signInThroughScreens, typeInto} from '../index.js';

async function createOrganisation() {
  await pressButton('Create organisation');
  await typeInto('Organisation name', 'Northwind');
  await typeInto('Your name', 'Meera Nair');
  await pressButton('Create organisation');
}

async function createSite() {
  await pressButton('Add a site');
  await typeInto('Site name', 'North Office');
  await pressButton('Use my location');
  await pressButton('Add site');
}

async function createApprovalChain() {
  await pressButton('Choose who approves');
  await pressButton('Edit visit chain');
  await pressButton('Add level');
  await pressButton('Add approver');
  await pressButton('Meera Nair');
  await typeInto('Level name', 'Security');
  await pressButton('Save chain');
}

test('acceptance check 1: a fresh install creates an organisation, a site and an approval chain', async () => {
  const {server} = await renderApp();
  await signInThroughScreens(server, 'meera@northwind.test');

  await createOrganisation();
  const [{code}] = server.state.organisations;
  expect(screen.getByText(code)).toBeOnTheScreen();

  await createSite();
  await pressButton(/^Add a site/);
  expect(screen.getByRole('button', {name: 'North Office'})).toBeOnTheScreen();

  await pressButton('Back');
  await createApprovalChain();
  expect(screen.getByText('Level 2 · Security')).toBeOnTheScreen();
});
