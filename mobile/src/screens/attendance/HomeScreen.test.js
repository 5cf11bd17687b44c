import {ApiError} from '@portico/domain/errors';
import {act, screen} from '@testing-library/react-native';
import {createEmployee, createOrganisation} from '../../../../test/factories/accounts.js';
import {createActivity} from '../../../../test/factories/activities.js';
import {
  correctAttendance,
  createRegularisation,
  recordShift,
} from '../../../../test/factories/attendance.js';
import {createEnrolledEmployee, enrolFace} from '../../../../test/factories/face.js';
import {createApprovedVisit} from '../../../../test/factories/visits.js';
import {createFakeServer} from '../../../../test/fakeServer/createFakeServer.js';
import {advanceTimers, renderApp} from '../../../test/index.js';

async function setUpEmployee() {
  const server = createFakeServer();
  const organisation = await createOrganisation(server);
  return {server, organisation, person: await createEnrolledEmployee(server, organisation)};
}

test('shows pending approvals, activities and upcoming visitors', async () => {
  const {server, organisation, person} = await setUpEmployee();
  const admin = await enrolFace(organisation.admin);
  await createRegularisation(person);
  await createActivity(admin);
  await createApprovedVisit(server, organisation, {
    start: '2027-03-01T15:30Z',
    end: '2027-03-01T16:30Z',
  });

  await renderApp({server, person: admin});

  expect(await screen.findByText('Daniel Okafor')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: '1 To approve'})).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: '1 Activity'})).toBeOnTheScreen();
});

test('charts the hours of recent days', async () => {
  const {server, person} = await setUpEmployee();
  await recordShift(server, person, '2027-03-01T09:02Z', '2027-03-01T17:30Z');
  server.clock.setTime('2027-03-02T08:55Z');

  await renderApp({server, person});

  expect(await screen.findByRole('heading', {name: 'Hours, last 7 days'})).toBeOnTheScreen();
});

test('counts the time worked while checked in', async () => {
  const {server, person} = await setUpEmployee();
  await recordShift(server, person, '2027-03-01T09:02Z');
  server.clock.setTime('2027-03-01T15:12Z');
  await renderApp({server, person});
  await screen.findByText('In at North Office');

  await advanceTimers(135000);

  expect(screen.getByLabelText('Worked 6h 12m')).toBeOnTheScreen();
});

test('stops counting 16 hours after a check-in', async () => {
  const {server, person} = await setUpEmployee();
  await recordShift(server, person, '2027-03-01T05:00Z');
  server.clock.setTime('2027-03-01T21:00Z');

  await renderApp({server, person});

  expect(await screen.findByText('Partial')).toBeOnTheScreen();
  expect(screen.getByLabelText('Worked 0h 00m')).toBeOnTheScreen();
});

test('shows both times after a check-out', async () => {
  const {server, person} = await setUpEmployee();
  await recordShift(server, person, '2027-03-01T22:00Z', '2027-03-02T06:00Z');

  await renderApp({server, person});

  expect(await screen.findByText('Checked out')).toBeOnTheScreen();
  expect(screen.getByLabelText('Check-out 06:00 +1')).toBeOnTheScreen();
});

test("updates by itself after an admin's correction", async () => {
  const {server, organisation, person} = await setUpEmployee();
  await renderApp({server, person});
  await screen.findByText('Not in');

  await act(() =>
    correctAttendance(organisation.admin, person, {date: '2027-03-01', outTime: null}),
  );

  expect(await screen.findByLabelText('Check-in 08:30')).toBeOnTheScreen();
});

test('starts a new day at midnight', async () => {
  const {server, person} = await setUpEmployee();
  server.clock.setTime('2027-03-01T23:59:50Z');
  await renderApp({server, person});
  await screen.findByText('Monday, 1 March');

  server.clock.advanceTime({seconds: 30});
  await advanceTimers(30000);

  expect(await screen.findByText('Tuesday, 2 March')).toBeOnTheScreen();
});

test('prompts an employee to enrol', async () => {
  const {server, organisation} = await setUpEmployee();
  const name = 'María de los Ángeles Fernández de Córdoba y Álvarez de Toledo';

  await renderApp({server, person: await createEmployee(server, organisation, {name})});

  expect(await screen.findByRole('button', {name: 'Enrol now'})).toBeOnTheScreen();
});

test('leads the admin of a new organisation to the setup steps', async () => {
  const server = createFakeServer();
  const {admin} = await createOrganisation(server);

  await renderApp({server, person: admin});

  expect(
    await screen.findByRole('button', {name: /Finish setting up Northwind/}),
  ).toBeOnTheScreen();
});

test("keeps Mark Attendance when today's times fail to load", async () => {
  const {server, person} = await setUpEmployee();
  server.stubRoute('GET /attendance/today', new ApiError('INTERNAL_ERROR', 'stubbed failure'));

  await renderApp({server, person});

  expect(await screen.findByText('Today’s times didn’t load')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Mark Attendance'})).toBeEnabled();
});
