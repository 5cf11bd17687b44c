import {screen} from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import ScreenBrightness from 'react-native-screen-brightness';
import {createOrganisation} from '../../../../test/factories/accounts.js';
import {rejectRequest} from '../../../../test/factories/approvals.js';
import {enrolFace} from '../../../../test/factories/face.js';
import {checkAtGate} from '../../../../test/factories/gate.js';
import {createGateScenario} from '../../../../test/factories/gateScenario.js';
import {
  blockVisitor,
  bookVisit,
  cancelVisit,
  createApprovedVisit,
  createPendingVisit,
  createVisitor,
} from '../../../../test/factories/visits.js';
import {
  createFakeServer,
  pressButton,
  pressTab,
  renderApp,
  setAppState,
  setOffline,
} from '../../../test/index.js';

async function createScenario() {
  const server = createFakeServer();
  return {server, ...(await createGateScenario(server))};
}

function renderVisitScreen({server, visitor, visit}, screenName) {
  return renderApp({server, person: visitor, screen: screenName, params: {id: visit.id}});
}

describe('My visits', () => {
  test('shows "Book a visit" when there are none', async () => {
    const server = createFakeServer();

    await renderApp({server, person: await createVisitor(server)});

    expect(await screen.findByText('No visits yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Book a visit'})).toBeOnTheScreen();
  });

  test('offers the QR card of an approved visit only', async () => {
    const {server, visitor} = await createScenario();
    const otherOrganisation = await createOrganisation(server, {name: 'Kestrel Audit'});
    await bookVisit(visitor, otherOrganisation, {
      start: '2027-03-04T14:00:00Z',
      end: '2027-03-04T15:00:00Z',
    });

    await renderApp({server, person: visitor});

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', {name: 'Show QR card'})).toHaveLength(1);
  });

  test('lists a cancelled visit under Past', async () => {
    const {server, visitor, visit} = await createScenario();
    await cancelVisit(visitor, visit);
    await renderApp({server, person: visitor});

    await pressTab('Past');

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });
});

describe('a visit', () => {
  test('is cancelled after a confirmation', async () => {
    await renderVisitScreen(await createScenario(), 'VisitDetail');

    await pressButton('Cancel visit');
    await pressButton('Cancel visit');

    expect(await screen.findByText('This visit was cancelled')).toBeOnTheScreen();
  });

  test('opens Book visit prefilled to reschedule', async () => {
    const server = createFakeServer();
    const times = {start: '2027-03-10T15:30:00Z', end: '2027-03-10T17:30:00Z'};
    const visit = await createApprovedVisit(server, await createOrganisation(server), times);
    await renderVisitScreen({server, visitor: visit.visitor, visit}, 'VisitDetail');

    await pressButton('Reschedule');

    for (const name of ['Wednesday, 10 March', '15:30', '2 h']) {
      expect(await screen.findByRole('radio', {name})).toBeChecked();
    }
    expect(screen.getByLabelText('Purpose')).toHaveDisplayValue('Contract review');
  });

  test('asks for a new ID scan after a change of face', async () => {
    const scenario = await createScenario();
    await enrolFace(scenario.visitor);

    await renderVisitScreen(scenario, 'VisitDetail');

    expect(await screen.findByRole('button', {name: 'Scan my ID'})).toBeOnTheScreen();
  });

  test('tells a blocked visitor only to contact the host', async () => {
    const scenario = await createScenario();
    await blockVisitor(scenario.organisation, scenario.visitor);

    await renderVisitScreen(scenario, 'VisitDetail');

    expect(await screen.findByText('Contact your host before you travel.')).toBeOnTheScreen();
    expect(screen.queryByText(/block|show your QR card/i)).not.toBeOnTheScreen();
  });

  test('shows why it was rejected', async () => {
    const server = createFakeServer();
    const visit = await createPendingVisit(server, await createOrganisation(server));
    await rejectRequest(visit.host, 'visit', visit.id, 'I am away that week');

    await renderVisitScreen({server, visitor: visit.visitor, visit}, 'VisitDetail');

    expect(await screen.findByText(/I am away that week/)).toBeOnTheScreen();
  });

  test('lets a visitor who is on site check out', async () => {
    const scenario = await createScenario();
    await checkAtGate(scenario.kiosk, scenario.visit);
    await renderVisitScreen(scenario, 'VisitDetail');

    await pressButton('Check out');
    await pressButton('Check out');

    expect(await screen.findByText('You’ve checked out')).toBeOnTheScreen();
  });
});

describe('the QR card', () => {
  async function renderCard() {
    await renderVisitScreen(await createScenario(), 'VisitCard');
    await screen.findByRole('img', {name: 'QR code for the gate'});
  }

  test('raises the brightness', async () => {
    await renderCard();

    expect(await ScreenBrightness.getBrightness()).toBe(1);
  });

  test.each([
    ['it is closed', () => pressButton('Close')],
    ['the app is left', () => setAppState('inactive')],
  ])('restores the brightness when %s', async (_event, leaveCard) => {
    await ScreenBrightness.setBrightness(0.3);
    await renderCard();

    await leaveCard();

    expect(await ScreenBrightness.getBrightness()).toBe(0.3);
  });

  test('opens for the first time after a restart without a connection', async () => {
    const {server, visitor, visit} = await createScenario();
    await renderApp({server, person: visitor});
    await screen.findByText('Approved');
    screen.unmount();
    await setOffline(true);
    await renderApp({server, person: visitor});

    await pressButton('Show QR card');

    expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(visit.qrPayload);
  });

  test('is withdrawn from a cancelled visit', async () => {
    const scenario = await createScenario();
    await cancelVisit(scenario.host, scenario.visit);

    await renderVisitScreen(scenario, 'VisitCard');

    expect(await screen.findByText('No QR card for this visit')).toBeOnTheScreen();
  });
});
