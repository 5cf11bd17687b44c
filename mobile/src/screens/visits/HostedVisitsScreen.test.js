import {screen} from '@testing-library/react-native';
import Share from 'react-native-share';
import {createOrganisation} from '../../../../test/factories/accounts.js';
import {checkAtGate} from '../../../../test/factories/gate.js';
import {createGateScenario} from '../../../../test/factories/gateScenario.js';
import {createPendingVisit, createVisitor} from '../../../../test/factories/visits.js';
import {
  advanceTimers,
  createFakeServer,
  pressButton,
  renderApp,
  typeInto,
} from '../../../test/index.js';

async function createScenario() {
  const server = createFakeServer();
  const scenario = await createGateScenario(server);
  await createPendingVisit(server, scenario.organisation, {
    visitor: await createVisitor(server, {name: 'Lena Schmidt', company: 'Kestrel Audit'}),
    host: scenario.host,
    start: '2027-03-02T14:00:00Z',
    end: '2027-03-02T15:00:00Z',
  });
  return {server, ...scenario};
}

function renderVisitAs(person, {server, visit}) {
  return renderApp({server, person, screen: 'HostedVisitDetail', params: {id: visit.id}});
}

describe('a host', () => {
  test('sees who has arrived and who is expected', async () => {
    const {server, host, kiosk, visit} = await createScenario();
    await checkAtGate(kiosk, visit);

    await renderApp({server, person: host, screen: 'HostedVisits'});

    expect(await screen.findByText('Arrived 09:00')).toBeOnTheScreen();
    expect(screen.getByText('Tomorrow 14:00 · Kestrel Audit')).toBeOnTheScreen();
  });

  test('without visitors can share the booking link', async () => {
    const server = createFakeServer();
    const {admin, code} = await createOrganisation(server);
    await renderApp({server, person: admin, screen: 'HostedVisits'});

    await pressButton('Invite a visitor');

    expect(Share.open.mock.lastCall[0].message).toContain(`/visit/${code}`);
  });

  test('ends a visit that is under way', async () => {
    const scenario = await createScenario();
    await checkAtGate(scenario.kiosk, scenario.visit);
    await renderVisitAs(scenario.host, scenario);

    await pressButton('End visit');
    await pressButton('End visit');

    expect(await screen.findByText('Completed')).toBeOnTheScreen();
  });

  test('is not offered to block a visitor', async () => {
    const scenario = await createScenario();
    await checkAtGate(scenario.kiosk, scenario.visit);

    await renderVisitAs(scenario.host, scenario);

    expect(await screen.findByRole('button', {name: 'Check out'})).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Block visitor'})).not.toBeOnTheScreen();
  });
});

describe('an admin', () => {
  test("searches the organisation's visits", async () => {
    const {server, admin} = await createScenario();
    await renderApp({server, person: admin, screen: 'AdminVisits'});

    await typeInto('Search visitor or host', 'lena');
    await advanceTimers(1000);
    await advanceTimers(0);

    expect(screen.getByText('Lena Schmidt')).toBeOnTheScreen();
    expect(screen.queryByText('Daniel Okafor')).not.toBeOnTheScreen();
  });

  test('is offered a manual check-in for an approved visit', async () => {
    const scenario = await createScenario();

    await renderVisitAs(scenario.admin, scenario);

    expect(await screen.findByRole('button', {name: 'Check in by hand'})).toBeOnTheScreen();
  });

  test('must give a reason for a block', async () => {
    const scenario = await createScenario();
    await renderVisitAs(scenario.admin, scenario);

    await pressButton('Block visitor');
    await pressButton('Block visitor');

    expect(screen.getByText('This is required')).toBeOnTheScreen();
  });

  test('blocks a visitor from their visit', async () => {
    const scenario = await createScenario();
    await renderVisitAs(scenario.admin, scenario);

    await pressButton('Block visitor');
    await typeInto('Reason', 'Refused a bag search');
    await pressButton('Block visitor');

    expect(await screen.findByText('This visitor is blocked')).toBeOnTheScreen();
  });
});
