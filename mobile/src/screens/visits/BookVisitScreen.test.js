import {screen} from '@testing-library/react-native';
import {createOrganisation} from '../../../../test/factories/accounts.js';
import {
  blockVisitor,
  createPendingVisit,
  createVisitor,
} from '../../../../test/factories/visits.js';
import {NETWORK_ERROR} from '../../../../test/fakeServer/axiosAdapter.js';
import {
  createFakeServer,
  pressButton,
  pressByRole,
  pressTab,
  renderApp,
  typeInto,
} from '../../../test/index.js';

async function renderCodeStep(organisationOptions) {
  const server = createFakeServer();
  const organisation = await createOrganisation(server, organisationOptions);
  const visitor = await createVisitor(server);
  await renderApp({server, person: visitor, screen: 'BookVisit'});
  return {server, organisation};
}

async function submitCode(code) {
  await typeInto('Organisation code', code);
  await pressButton('Continue');
}

async function fillBookingForm({code}) {
  await submitCode(code);
  await typeInto('Host', 'me');
  await pressButton('Meera Nair');
  await pressByRole('radio', 'Tuesday, 2 March');
  await pressTab('Afternoon');
  await pressByRole('radio', '15:30');
  await pressByRole('radio', '2 h');
  await typeInto('Purpose', 'Contract review');
}

test("books the chosen slot in the site's time zone", async () => {
  const {server, organisation} = await renderCodeStep({timeZone: 'Asia/Kolkata'});
  await fillBookingForm(organisation);

  await pressButton('Request visit');

  expect(await screen.findByText('Waiting for approval')).toBeOnTheScreen();
  expect(server.state.visits).toMatchObject([
    {start: new Date('2027-03-02T10:00:00Z'), end: new Date('2027-03-02T12:00:00Z')},
  ]);
});

test('keeps the choices when the request fails', async () => {
  const {server, organisation} = await renderCodeStep();
  await fillBookingForm(organisation);
  server.stubRoute('POST /visits', NETWORK_ERROR);

  await pressButton('Request visit');

  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(screen.getByText('Tue 2 Mar, 15:30–17:30')).toBeOnTheScreen();
});

test('asks for a time again after a change of week', async () => {
  const {organisation} = await renderCodeStep();
  await fillBookingForm(organisation);

  await pressButton('Next week');
  await pressButton('Request visit');

  expect(screen.getByText('Choose a start time')).toBeOnTheScreen();
});

test('says when no host has the name', async () => {
  const {organisation} = await renderCodeStep();
  await submitCode(organisation.code);

  await typeInto('Host', 'zz');

  expect(await screen.findByText(/^Nobody by that name/)).toBeOnTheScreen();
});

test('says when the day has no times left', async () => {
  const {server, organisation} = await renderCodeStep();
  server.clock.setTime('2027-03-01T23:45:00Z');

  await submitCode(organisation.code);

  expect(await screen.findByText(/^No times are left on this day/)).toBeOnTheScreen();
});

test('offers a retry when the times do not load', async () => {
  const {server, organisation} = await renderCodeStep();
  server.stubRoute('GET /booking/slots', NETWORK_ERROR);

  await submitCode(organisation.code);

  expect(await screen.findByRole('button', {name: 'Try again'})).toBeOnTheScreen();
});

test('says when no organisation has the code', async () => {
  await renderCodeStep();

  await submitCode('AAAAAA');

  expect(await screen.findByText(/^No organisation has this code/)).toBeOnTheScreen();
});

test('says when the organisation has no site', async () => {
  const {organisation} = await renderCodeStep({hasSite: false});

  await submitCode(organisation.code);

  expect(await screen.findByText('Not taking visits yet')).toBeOnTheScreen();
});

test('refuses a blocked visitor in neutral words', async () => {
  const server = createFakeServer();
  const organisation = await createOrganisation(server);
  const {visitor} = await createPendingVisit(server, organisation);
  await blockVisitor(organisation, visitor);
  await renderApp({server, person: visitor, screen: 'BookVisit'});

  await submitCode(organisation.code);

  expect(
    await screen.findByText(/^You can’t book a visit with this organisation at the moment/),
  ).toBeOnTheScreen();
});
