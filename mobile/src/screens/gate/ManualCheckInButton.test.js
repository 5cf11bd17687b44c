import {screen} from '@testing-library/react-native';
import {listGateEvents} from '../../../../test/factories/gate.js';
import {createGateScenario} from '../../../../test/factories/gateScenario.js';
import {createFakeServer, pressButton, renderApp, typeInto} from '../../../test/index.js';

async function openManualCheckIn() {
  const server = createFakeServer();
  const {organisation, admin, visit} = await createGateScenario(server);
  await renderApp({server, person: admin, screen: 'HostedVisitDetail', params: {id: visit.id}});
  await pressButton('Check in by hand');
  return organisation;
}

test('requires a reason', async () => {
  await openManualCheckIn();

  await pressButton('Check in');

  expect(screen.getByText('This is required')).toBeOnTheScreen();
});

test('logs an override with the reason', async () => {
  const organisation = await openManualCheckIn();

  await typeInto('Reason', 'Flat phone battery');
  await pressButton('Check in');

  expect(await listGateEvents(organisation)).toMatchObject([
    {reason: 'override', overrideComment: 'Flat phone battery'},
  ]);
});
