import {screen} from '@testing-library/react-native';
import {
  createEmployee,
  createOrganisation,
  createSite,
} from '../../../../test/factories/accounts.js';
import {createApprovedVisit} from '../../../../test/factories/visits.js';
import {createFakeServer} from '../../../../test/fakeServer/createFakeServer.js';
import {pressByRole, renderApp} from '../../../test/index.js';

const TREND_DAYS = [
  '02-16',
  '02-17',
  '02-18',
  '02-19',
  '02-22',
  '02-23',
  '02-24',
  '02-25',
  '02-26',
  '03-01',
];
const PRESENT_COUNTS = [190, 196, 193, 188, 171, 192, 199, 195, 190, 184];

const EMPTY_OVERVIEW = {
  date: '2027-03-01',
  isWorkingDay: true,
  employeeCount: 1,
  checkedInCount: 0,
  onLeaveCount: 0,
  notInCount: 1,
  visitorCount: 0,
  expectedVisitorCount: 0,
  trend: TREND_DAYS.map(day => ({date: `2027-${day}`, presentCount: 0, leaveCount: 0})),
  attention: [],
};

const BUSY_OVERVIEW = {
  ...EMPTY_OVERVIEW,
  employeeCount: 212,
  checkedInCount: 184,
  onLeaveCount: 11,
  notInCount: 17,
  visitorCount: 9,
  expectedVisitorCount: 6,
  trend: EMPTY_OVERVIEW.trend.map(({date}, index) => ({
    date,
    presentCount: PRESENT_COUNTS[index],
    leaveCount: 11,
  })),
  attention: [
    {
      kind: 'spoof',
      count: 1,
      personName: 'Arjun Rao',
      purpose: 'attendance',
      at: '2027-03-01T08:57:00.000Z',
    },
    {kind: 'id_review', count: 1},
  ],
};

async function setUpOverview(overview) {
  const server = createFakeServer();
  const organisation = await createOrganisation(server);
  server.stubRoute('GET /overview', overview);
  return {server, organisation, person: organisation.admin, screen: 'Overview'};
}

test("shows the day's figures and what needs attention", async () => {
  const app = await setUpOverview(BUSY_OVERVIEW);
  const host = await createEmployee(app.server, app.organisation);
  const visit = await createApprovedVisit(app.server, app.organisation, {host});
  await app.person.api.post(`/visits/${visit.id}/manual-check-in`, {
    comment: 'Phone out of battery',
  });

  await renderApp(app);

  expect(await screen.findByLabelText('Checked in: 184, of 212 employees')).toBeOnTheScreen();
  expect(screen.getByText('1 spoof attempt, 1 ID to review')).toBeOnTheScreen();
  expect(screen.getByText('Daniel Okafor')).toBeOnTheScreen();
});

test('requests the chosen site', async () => {
  const app = await setUpOverview(BUSY_OVERVIEW);
  await createEmployee(app.server, app.organisation);
  const depot = await createSite(app.person, {name: 'Depot'});
  await renderApp(app);

  await pressByRole('radio', 'Depot');

  expect(app.server.listRequests('GET /overview').at(-1).query).toEqual({siteId: depot.id});
});

test('shows a new organisation its setup steps', async () => {
  await renderApp(await setUpOverview(EMPTY_OVERVIEW));

  expect(await screen.findByText('Invite your first employee')).toBeOnTheScreen();
});
