import {ApiError} from '@portico/domain/errors';
import {screen} from '@testing-library/react-native';
import Share from 'react-native-share';
import {
  pickDate,
  pressButton,
  pressByRole,
  selectOption,
  setOffline,
  setUpOrganisation,
} from '../../../test/index.js';

async function renderExports() {
  const setup = await setUpOrganisation();
  await setup.renderAsAdmin('Exports');
  return setup;
}

test('defaults to the attendance of this month at all sites', async () => {
  await renderExports();

  expect(screen.getByRole('radio', {name: 'Attendance'})).toBeChecked();
  expect(screen.getByRole('radio', {name: 'This month'})).toBeChecked();
  expect(screen.getByText('All sites')).toBeOnTheScreen();
});

test('requests the chosen dataset, dates, site and format', async () => {
  const {server, organisation} = await renderExports();

  await pressByRole('radio', 'Gate events');
  await pickDate('From', '2027-02-15');
  await selectOption('Site', 'North Office');
  await pressByRole('radio', 'JSON');
  await pressButton('Export');

  const [{query}] = server.listRequests('GET /exports/gate-events');
  expect(query).toEqual({
    from: '2027-02-15',
    to: '2027-03-31',
    siteId: organisation.site.id,
    format: 'json',
  });
});

test('shares the saved file', async () => {
  await renderExports();

  await pressByRole('radio', 'Employees');
  await pressButton('Export');

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/downloads/portico_employees.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});

test('does not share an error reply as a file', async () => {
  const {server} = await renderExports();
  server.stubRoute('GET /exports/:dataset', new ApiError('FORBIDDEN', 'caller must be admin'));

  await pressButton('Export');

  expect(screen.getByText('You don’t have permission to do this.')).toBeOnTheScreen();
  expect(Share.open).not.toHaveBeenCalled();
});

test('reports a missing connection', async () => {
  await renderExports();
  await setOffline(true);

  await pressButton('Export');

  expect(screen.getByText('No connection')).toBeOnTheScreen();
});
