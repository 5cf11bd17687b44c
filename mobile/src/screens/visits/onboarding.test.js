import {screen} from '@testing-library/react-native';
import {createOrganisation, signInAs} from '../../../../test/factories/accounts.js';
import {createVisitor} from '../../../../test/factories/visits.js';
import {completeFaceCapture} from '../../../test/faceCamera.js';
import {
  createFakeServer,
  openLink,
  pressButton,
  pressTab,
  renderApp,
  signInThroughScreens,
  typeInto,
} from '../../../test/index.js';

async function renderVisitor(visitorOptions, screenName) {
  const server = createFakeServer();
  const visitor = await createVisitor(server, visitorOptions);
  await renderApp({server, person: visitor, screen: screenName});
  return visitor;
}

test('a booking link leads through sign-in and onboarding to its organisation', async () => {
  const server = createFakeServer();
  const {code} = await createOrganisation(server);
  await renderApp({server});

  await openLink(`portico://visit/${code}`);
  await signInThroughScreens(server, 'daniel@brightline.test');
  await typeInto('Full name', 'Daniel Okafor');
  await typeInto('Phone', '+44 7700 900123');
  await pressButton('Continue');
  await pressButton('I agree');
  await pressButton('Start face scan');
  await completeFaceCapture();
  await pressButton('Continue');
  await typeInto('Document number', 'L898902C3');
  await pressButton('Scan: Photo page');
  await pressButton('Verify my ID');
  await pressButton('Book a visit');

  expect(await screen.findByText('Northwind')).toBeOnTheScreen();
  expect(screen.getByText('Step 5 of 5 · Booking')).toBeOnTheScreen();
});

test('the first step shows a malformed phone number beside its field', async () => {
  const server = createFakeServer();
  await renderApp({server, person: await signInAs(server), screen: 'VisitorProfileForm'});

  await typeInto('Full name', 'Daniel Okafor');
  await typeInto('Phone', '123');
  await pressButton('Continue');

  expect(screen.getByText(/^Enter a phone number/)).toBeOnTheScreen();
});

test.each([
  ['Step 2 of 5 · Consent', {hasFace: false, idStatus: null}],
  ['Step 4 of 5 · ID', {idStatus: null}],
])('My visits offers to resume at %s', async (expectedStep, visitorOptions) => {
  await renderVisitor(visitorOptions);

  expect(screen.getByText(expectedStep)).toBeOnTheScreen();
});

test('the profile shows the face and the masked ID', async () => {
  await renderVisitor({}, 'VisitorProfile');

  expect(await screen.findByText('Enrolled')).toBeOnTheScreen();
  expect(screen.getByText('Passport · •••• 02C3')).toBeOnTheScreen();
});

test('typing a new name warns that the ID must be scanned again', async () => {
  await renderVisitor({}, 'VisitorProfileForm');

  await typeInto('Full name', 'Daniel Hale');

  expect(screen.getByText(/you’ll scan your ID again/)).toBeOnTheScreen();
});

test('saving a new name marks the ID for a new scan', async () => {
  await renderVisitor({}, 'VisitorProfile');
  await pressButton('Edit profile');

  await typeInto('Full name', 'María de los Ángeles Fernández de Córdoba y Castro-Villalobos');
  await pressButton('Save');

  expect(await screen.findByText('Scan again')).toBeOnTheScreen();
});

test('a visitor can sign out while the Visits and Profile tabs are mounted', async () => {
  await renderVisitor({}, 'VisitorProfile');
  await pressTab('More');

  await pressButton('Settings');
  await pressButton('Sign out');
  await pressButton('Sign out');

  expect(await screen.findByRole('button', {name: 'Get started'})).toBeOnTheScreen();
});
