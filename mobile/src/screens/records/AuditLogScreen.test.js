import {screen} from '@testing-library/react-native';
import {buildSinglePage} from '../../../../test/fakeServer/records.js';
import {pickDate, setUpOrganisation} from '../../../test/index.js';

const EVENT_DEFAULTS = {
  actorKind: 'person',
  actorName: 'Meera Nair',
  subjectName: null,
  comment: null,
};
const EVENTS = [
  {
    ...EVENT_DEFAULTS,
    id: '3',
    description: 'Corrected attendance',
    subjectName: 'Arjun Rao',
    comment: 'Phone was being repaired',
    at: '2027-03-01T08:41:00Z',
  },
  {
    ...EVENT_DEFAULTS,
    id: '2',
    description: 'Deactivated an employee',
    subjectName: 'Lena Fischer',
    actorKind: 'api_key',
    actorName: null,
    at: '2027-02-26T17:05:00Z',
  },
  {
    ...EVENT_DEFAULTS,
    id: '1',
    description: 'Added the site North Office',
    at: '2027-02-22T10:12:00Z',
  },
];

async function renderAuditLog(events) {
  const {server, renderAsAdmin} = await setUpOrganisation();
  server.stubRoute('GET /audit-events', buildSinglePage(events));
  await renderAsAdmin('AuditLog');
  return server;
}

test('shows the action, its subject and its comment', async () => {
  await renderAuditLog(EVENTS);

  expect(screen.getByText('Corrected attendance · Arjun Rao')).toBeOnTheScreen();
  expect(screen.getByText('“Phone was being repaired”')).toBeOnTheScreen();
});

test('shows the empty state without events', async () => {
  await renderAuditLog([]);

  expect(screen.getByText('Nothing recorded yet')).toBeOnTheScreen();
});

test('requests the events from a chosen date', async () => {
  const server = await renderAuditLog(EVENTS);

  await pickDate('From', '2027-02-22');

  expect(server.listRequests('GET /audit-events').at(-1).query.from).toBe('2027-02-22');
});
