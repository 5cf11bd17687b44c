import {describe, expect, test} from 'vitest';
import {createOrganisation} from '../../../../test/factories/accounts.js';
import {approveRequest} from '../../../../test/factories/approvals.js';
import {
  correctAttendance,
  createLocation,
  createRegularisation,
  recordShift,
} from '../../../../test/factories/attendance.js';
import {createEnrolledEmployee} from '../../../../test/factories/face.js';
import {deleteEmployee} from '../../../../test/factories/privacy.js';
import {unwrapBody} from '../../../../test/support/apiClient.js';
import {findTablesContaining} from '../../../../test/support/searchDatabase.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';

const server = setUpTestServer();

async function setUpHistory({location = createLocation(), reason = 'Forgot my phone'} = {}) {
  const organisation = await createOrganisation(server);
  const {admin} = organisation;
  const employee = await createEnrolledEmployee(server, organisation);
  await recordShift(server, employee, '2027-03-01T09:00Z', '2027-03-01T17:00Z', location);
  const request = await createRegularisation(employee, {date: '2027-02-25', reason});
  await approveRequest(admin, 'regularisation', request.id);
  await correctAttendance(admin, employee, {date: '2027-02-26', reason});
  return {admin, employee};
}

function getTotals(admin) {
  return unwrapBody(admin.api.get('/attendance/totals', {from: '2027-02-01', to: '2027-03-31'}));
}

describe('deleting a person', () => {
  test('leaves the attendance totals unchanged', async () => {
    const {admin, employee} = await setUpHistory();
    const totalsBefore = await getTotals(admin);

    await deleteEmployee(admin, employee);

    expect(await getTotals(admin)).toEqual({...totalsBefore, recordCount: 3, anonymisedCount: 3});
  });

  test('removes their coordinates', async () => {
    const location = {...createLocation(), lat: 51.507654};
    const {admin, employee} = await setUpHistory({location});

    await deleteEmployee(admin, employee);

    expect(await findTablesContaining(server.database, '51.507654')).toEqual([]);
  });

  test('removes the reasons of their corrections', async () => {
    const {admin, employee} = await setUpHistory({reason: 'Physiotherapy appointment'});

    await deleteEmployee(admin, employee);

    expect(await findTablesContaining(server.database, 'Physiotherapy')).toEqual([]);
  });
});

describe('GET /me/data', () => {
  test('holds the records, punches, corrections and regularisations', async () => {
    const {employee} = await setUpHistory();

    const {body} = await employee.api.get('/me/data');

    expect(body).toMatchObject({
      attendanceRecords: [{date: '2027-02-25'}, {date: '2027-02-26'}, {date: '2027-03-01'}],
      attendancePunches: [{type: 'in'}, {type: 'out'}],
      attendanceCorrections: [{origin: 'regularisation'}, {origin: 'admin'}],
      regularisations: [{status: 'approved'}],
    });
  });
});
