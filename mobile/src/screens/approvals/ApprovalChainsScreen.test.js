import {screen} from '@testing-library/react-native';
import {createOrganisation} from '../../../../test/factories/accounts.js';
import {createApprover} from '../../../../test/factories/approvals.js';
import {createFakeServer, pressButton, renderApp, typeInto} from '../../../test/index.js';

async function addSecondVisitLevel() {
  const server = createFakeServer();
  const organisation = await createOrganisation(server);
  await createApprover(server, organisation);
  await renderApp({server, person: organisation.admin, screen: 'ApprovalChains'});
  await pressButton('Edit visit chain');
  await pressButton('Add level');
}

async function fillSecurityLevel() {
  await pressButton('Add approver');
  await pressButton(/Priya Shah/);
  await typeInto('Level name', 'Security');
}

test('saves a second level', async () => {
  await addSecondVisitLevel();
  await fillSecurityLevel();

  await pressButton('Save chain');

  expect(await screen.findByText('Level 2 · Security')).toBeVisible();
});

test('moves a level up', async () => {
  await addSecondVisitLevel();
  await fillSecurityLevel();

  await pressButton('Move level 2 up');
  await pressButton('Save chain');

  expect(await screen.findByText('Level 1 · Security')).toBeVisible();
});

test('asks for an approver on a level of named people', async () => {
  await addSecondVisitLevel();

  await pressButton('Save chain');

  expect(screen.getByText('Add at least one approver')).toBeVisible();
});

test('offers no fourth level', async () => {
  await addSecondVisitLevel();
  await fillSecurityLevel();

  await pressButton('Add level');

  expect(screen.queryByRole('button', {name: 'Add level'})).toBeNull();
});
