import {ApiError} from '@portico/domain/errors';
import {screen} from '@testing-library/react-native';
import {deviceState, pressButton, setUpOrganisation} from '../../../test/index.js';

const IMPORT_ROUTE = 'POST /invitations/import';
const FILE = {uri: 'file:///inbox/staff.csv', name: 'staff.csv', type: 'text/csv', size: 412};
const ROW_DEFAULTS = {roles: ['employee'], employeeNumber: null, managerEmail: null, status: 'new'};
const REPORT = {
  rows: [
    {...ROW_DEFAULTS, line: 2, name: 'Lena Fischer', email: 'lena@northwind.test'},
    {...ROW_DEFAULTS, line: 3, name: 'Tomás Silva', email: 'tomas@northwind.test'},
    {
      ...ROW_DEFAULTS,
      line: 5,
      name: 'Meera Nair',
      email: 'meera@northwind.test',
      status: 'existing',
    },
  ],
  errors: [{line: 4, code: 'EMAIL_INVALID'}],
  invitedCount: 2,
};

async function chooseFile(file, reply) {
  const {server, renderAsAdmin} = await setUpOrganisation();
  server.stubRoute(IMPORT_ROUTE, reply);
  deviceState.pickedFile = file;
  await renderAsAdmin('Employees');
  await pressButton('Import CSV');
  await pressButton('Choose a CSV file');
  return server;
}

test('sends nothing when the file picker is cancelled', async () => {
  const server = await chooseFile(null, REPORT);

  expect(server.listRequests(IMPORT_ROUTE)).toHaveLength(0);
});

test('names each faulty line in the preview', async () => {
  await chooseFile(FILE, REPORT);

  expect(screen.getByText('Line 4')).toBeOnTheScreen();
  expect(screen.getByText('The email isn’t a valid address')).toBeOnTheScreen();
});

test('imports only after the preview is confirmed', async () => {
  const server = await chooseFile(FILE, REPORT);

  await pressButton('Invite 2 people');

  const dryRunFlags = server.listRequests(IMPORT_ROUTE).map(({body}) => body.dryRun === 'true');
  expect(dryRunFlags).toEqual([true, false]);
  expect(screen.getByText('2 invitations sent')).toBeOnTheScreen();
});

test('says why a file cannot be read', async () => {
  await chooseFile(FILE, new ApiError('IMPORT_NOT_UTF8', 'file must be UTF-8'));

  expect(screen.getByText(/Save it as “CSV UTF-8”/)).toBeOnTheScreen();
});
