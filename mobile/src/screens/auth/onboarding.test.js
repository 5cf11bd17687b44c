import {screen} from '@testing-library/react-native';
import {createEmployee, createInvitation, signInAs} from '../../../../test/factories/accounts.js';
import {
  createFakeServer,
  getCurrentScreenName,
  pressButton,
  renderApp,
  setUpOrganisation,
  typeInto,
} from '../../../test/index.js';

async function renderAsInvitee() {
  const {server, organisation} = await setUpOrganisation();
  const {email} = await createInvitation(organisation, {roles: ['approver']});
  await renderApp({server, person: await signInAs(server, email)});
}

test('asks an invited person whether to join', async () => {
  await renderAsInvitee();

  expect(screen.getByRole('heading', {name: 'Join Northwind?'})).toBeOnTheScreen();
});

test('opens face enrolment after an invitation is accepted', async () => {
  await renderAsInvitee();

  await pressButton('Accept invitation');

  expect(getCurrentScreenName()).toBe('FaceEnrolment');
});

test('offers the other paths after an invitation is declined', async () => {
  await renderAsInvitee();

  await pressButton('Decline');
  await pressButton('Decline');

  expect(screen.getByRole('button', {name: "I'm a visitor"})).toBeOnTheScreen();
});

test('defaults the time zone of a new organisation to that of the phone', async () => {
  const server = createFakeServer();

  await renderApp({server, person: await signInAs(server), screen: 'CreateOrganisation'});

  expect(screen.getByRole('button', {name: 'Time zone'})).toHaveAccessibilityValue({
    text: /London/,
  });
});

test('filters the time zones by the search text', async () => {
  const server = createFakeServer();
  await renderApp({server, person: await signInAs(server), screen: 'CreateOrganisation'});

  await pressButton('Time zone');
  await typeInto('Search', 'europe');

  expect(screen.getByRole('button', {name: /Madrid/})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /Kolkata/})).toBeNull();
});

test('tells a deactivated employee so and offers deletion', async () => {
  const {server, organisation, admin} = await setUpOrganisation();
  const {id, email} = await createEmployee(server, organisation);
  await admin.api.post(`/employees/${id}/deactivate`);

  await renderApp({server, person: await signInAs(server, email)});

  expect(screen.getByRole('heading', {name: 'Your account is deactivated'})).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Delete my data'})).toBeOnTheScreen();
});
