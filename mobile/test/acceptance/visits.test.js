import {screen} from '@testing-library/react-native';
import {createOrganisation} from '../../../test/factories/accounts.js';
import {
  createApprovedVisit,
  createPendingVisit,
  createVisitor,
} from '../../../test/factories/visits.js';
import {createFakeServer, pressButton, pressByRole, pressTab, renderApp} from '../index.js';

async function rescheduleTo(time) {
  await pressButton('Reschedule');
  await pressByRole('radio', time);
  await pressButton('Request new time');
}

test('acceptance check 8: the approver cannot approve a visit with a failed ID and sees "ID not verified"', async () => {
  const server = createFakeServer();
  const visitor = await createVisitor(server, {idStatus: 'failed'});
  const {host} = await createPendingVisit(server, await createOrganisation(server), {visitor});
  await renderApp({server, person: host, screen: 'Approvals'});

  await pressTab(/^Visits/);
  await pressButton(/Daniel Okafor/);

  expect(await screen.findByRole('button', {name: 'Approve'})).toBeDisabled();
  expect(screen.getByText('ID not verified')).toBeOnTheScreen();
});

test('acceptance check 11: the Reschedule button is disabled after two reschedules', async () => {
  const server = createFakeServer();
  const {id, visitor} = await createApprovedVisit(server, await createOrganisation(server));
  await renderApp({server, person: visitor, screen: 'VisitDetail', params: {id}});

  await rescheduleTo('10:00');
  await rescheduleTo('11:00');

  expect(await screen.findByText('Mon 1 Mar, 11:00–12:00')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Reschedule'})).toBeDisabled();
});
