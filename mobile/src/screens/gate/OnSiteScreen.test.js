import {screen} from '@testing-library/react-native';
import Share from 'react-native-share';
import {createOrganisation} from '../../../../test/factories/accounts.js';
import {createFakeServer, pressButton, renderApp, setOffline} from '../../../test/index.js';

const EMPLOYEE = {
  id: 'record',
  kind: 'employee',
  name: 'Priya Shah',
  employeeNumber: 'E-1042',
  phone: null,
  company: null,
  hostName: null,
  siteName: 'North Office',
  arrivedAt: '2027-03-01T08:02:00.000+00:00',
  isOverdue: false,
};
const VISITOR = {
  ...EMPLOYEE,
  id: 'visit',
  kind: 'visitor',
  name: 'Daniel Okafor',
  employeeNumber: null,
  phone: '+44 7700 900123',
  company: 'Brightline Ltd',
  hostName: 'Arjun Rao',
};
const OVERDUE_VISITOR = {
  ...VISITOR,
  id: 'overdue-visit',
  name: 'María de los Ángeles Fernández de Córdoba y Álvarez de Toledo',
  isOverdue: true,
};

async function renderOnSite({
  people = [VISITOR, OVERDUE_VISITOR, EMPLOYEE],
  nextCursor = null,
} = {}) {
  const server = createFakeServer();
  const {admin} = await createOrganisation(server);
  const generatedAt = server.clock.now();
  server.stubRoute('GET /on-site/roll-call', {people, generatedAt});
  server.stubRoute('GET /on-site', {
    items: people,
    nextCursor,
    generatedAt,
    employeeCount: people.filter(({kind}) => kind === 'employee').length,
    visitorCount: people.filter(({kind}) => kind === 'visitor').length,
    overdueCount: people.filter(({isOverdue}) => isOverdue).length,
  });
  await renderApp({server, person: admin, screen: 'OnSite'});
}

const getSharedText = () => Share.open.mock.lastCall[0].message;

test('counts employees and visitors, and marks who never checked out', async () => {
  await renderOnSite();

  expect(await screen.findByLabelText('2 Visitors')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: /María/})).toHaveTextContent(/Not checked out/);
});

test('shares the evacuation list', async () => {
  await renderOnSite();

  await pressButton('Share evacuation list');

  expect(getSharedText()).toContain(
    'North Office · 3 people\n☐ Daniel Okafor · Visitor · Brightline Ltd · Host: Arjun Rao',
  );
});

test('shares the last list without a connection', async () => {
  await renderOnSite();
  await setOffline(true);

  await pressButton('Share evacuation list');

  expect(getSharedText()).toContain('☐ Priya Shah');
});

test('does not share a partly loaded list without a connection', async () => {
  await renderOnSite({nextCursor: 'second-page'});
  await setOffline(true);

  await pressButton('Share evacuation list');

  expect(Share.open).not.toHaveBeenCalled();
});

test('says when nobody is on site', async () => {
  await renderOnSite({people: []});

  expect(await screen.findByText('Nobody is on site')).toBeOnTheScreen();
});
