import {screen} from '@testing-library/react-native';
import {createHoliday, createTeam, listLeaveRequests} from '../../../../test/factories/leave.js';
import {
  createFakeServer,
  pickDate,
  pressButton,
  pressByRole,
  renderApp,
  typeInto,
} from '../../../test/index.js';

async function fillLeaveForm(from, to) {
  const server = createFakeServer();
  const {organisation, employee} = await createTeam(server);
  await createHoliday(organisation, {date: '2027-01-01', name: 'New Year'});
  await renderApp({server, person: employee, screen: 'LeaveForm'});
  await pickDate('From', from);
  await pickDate('To', to);
  return employee;
}

test("previews the days and each year's balance for a range across New Year", async () => {
  await fillLeaveForm('2026-12-28', '2027-01-05');

  expect(await screen.findByText('6 days')).toBeVisible();
  expect(screen.getByText(/16 days left in 2026 .* 18 days left in 2027/)).toBeVisible();
});

test('halves the previewed total for half days', async () => {
  await fillLeaveForm('2027-03-15', '2027-03-17');

  await pressByRole('switch', /Half day/);

  expect(screen.getByText('1.5 days in half days')).toBeVisible();
});

test('sends the request', async () => {
  const employee = await fillLeaveForm('2027-03-15', '2027-03-17');
  await typeInto('Reason', 'Family wedding');

  await pressButton('Send request');

  expect(await listLeaveRequests(employee)).toMatchObject([{days: 3, reason: 'Family wedding'}]);
});

test.each([
  ['a reversed range', '2027-03-10', 'The end date can’t be before the start date'],
  ['a range of over a year', '2028-12-01', 'One request can cover 366 days at most'],
])('explains %s and keeps the reason', async (_description, to, expectedError) => {
  await fillLeaveForm('2027-03-15', to);
  await typeInto('Reason', 'Family wedding');

  await pressButton('Send request');

  expect(screen.getByText(expectedError)).toBeVisible();
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Family wedding');
});

test('says beside the submit button that a field is invalid', async () => {
  await fillLeaveForm('2027-03-15', '2027-03-10');

  await pressButton('Send request');

  expect(screen.getByText('Check the marked fields.')).toBeVisible();
});

test('explains an over-long reason', async () => {
  await fillLeaveForm('2027-03-15', '2027-03-15');
  await typeInto('Reason', 'word '.repeat(101));

  await pressButton('Send request');

  expect(screen.getByText('Use 500 characters or fewer')).toBeVisible();
});
