import {describe, expect, test} from 'vitest';
import {
  createEmployee,
  createOrganisation,
  createSite,
} from '../../../../test/factories/accounts.js';
import {
  createLocation,
  markAttendance,
  recordShift,
} from '../../../../test/factories/attendance.js';
import {createEnrolledEmployee, FACE_RESULTS} from '../../../../test/factories/face.js';
import {createApprovedLeave, createHoliday} from '../../../../test/factories/leave.js';
import {bookVisit, createApprovedVisit, createVisitor} from '../../../../test/factories/visits.js';
import {getErrorOutcome, unwrapBody} from '../../../../test/support/apiClient.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';

const server = setUpTestServer();

function getOverview({admin}, query) {
  return unwrapBody(admin.api.get('/overview', query));
}

async function setUpEmployee() {
  const organisation = await createOrganisation(server);
  return {organisation, employee: await createEnrolledEmployee(server, organisation)};
}

describe('GET /overview', () => {
  test('counts each employee as checked in, on leave or not in', async () => {
    const {organisation, employee} = await setUpEmployee();
    const colleague = await createEmployee(server, organisation);
    await createApprovedLeave(organisation, colleague, {from: '2027-03-02'});
    await createApprovedLeave(organisation, employee, {from: '2027-03-02', halfDay: true});
    await recordShift(server, employee, '2027-03-02T09:00Z');

    expect(await getOverview(organisation)).toMatchObject({
      employeeCount: 3,
      checkedInCount: 1,
      onLeaveCount: 1,
      notInCount: 1,
    });
  });

  test('counts a night shift in progress as checked in', async () => {
    const {organisation, employee} = await setUpEmployee();
    await recordShift(server, employee, '2027-03-01T22:00Z');
    server.clock.setTime('2027-03-02T03:00Z');

    expect((await getOverview(organisation)).checkedInCount).toBe(1);
  });

  test('with siteId counts the employees whose latest record is at that site', async () => {
    const {organisation, employee} = await setUpEmployee();
    const colleague = await createEnrolledEmployee(server, organisation);
    const location = createLocation(5000);
    const depot = await createSite(organisation.admin, {name: 'Depot', lat: location.lat});
    await recordShift(server, employee, '2027-03-01T09:00Z', '2027-03-01T17:00Z', location);
    await recordShift(server, colleague, '2027-03-02T09:00Z');

    expect(await getOverview(organisation, {siteId: depot.id})).toMatchObject({
      employeeCount: 1,
      checkedInCount: 0,
    });
  });

  test('gives a trend of ten working days without weekends and holidays', async () => {
    const {organisation, employee} = await setUpEmployee();
    await createHoliday(organisation, {date: '2027-02-26'});
    await recordShift(server, employee, '2027-03-01T09:00Z');

    const {trend} = await getOverview(organisation);

    expect(trend).toHaveLength(10);
    expect(trend.slice(-2)).toEqual([
      {date: '2027-02-25', presentCount: 0, leaveCount: 0},
      {date: '2027-03-01', presentCount: 1, leaveCount: 0},
    ]);
  });

  test('omits from the trend the leave that follows a deactivation', async () => {
    const {organisation, employee} = await setUpEmployee();
    await createApprovedLeave(organisation, employee, {from: '2027-03-01', to: '2027-03-02'});
    server.clock.setTime('2027-03-02T09:00Z');
    await organisation.admin.api.post(`/employees/${employee.id}/deactivate`);

    const {trend} = await getOverview(organisation);

    expect(trend.slice(-2).map(day => day.leaveCount)).toEqual([1, 0]);
  });

  test('separates the visitors on site from those still expected today', async () => {
    const organisation = await createOrganisation(server);
    const visit = await createApprovedVisit(server, organisation);
    await createApprovedVisit(server, organisation, {
      start: '2027-03-01T15:00Z',
      end: '2027-03-01T16:00Z',
    });
    await createApprovedVisit(server, organisation, {
      start: '2027-03-02T08:00Z',
      end: '2027-03-02T09:00Z',
    });
    await organisation.admin.api.post(`/visits/${visit.id}/manual-check-in`, {comment: 'No phone'});

    expect(await getOverview(organisation)).toMatchObject({
      visitorCount: 1,
      expectedVisitorCount: 1,
    });
  });

  test.each([
    [23, [{kind: 'spoof', count: 1, personName: 'Arjun Rao', purpose: 'attendance'}]],
    [24, []],
  ])('lists a spoof attempt for 24 hours: after %i', async (hours, expectedItems) => {
    const {organisation, employee} = await setUpEmployee();
    server.faceEngine.setResult(FACE_RESULTS.spoof);
    await markAttendance(employee);
    server.clock.advanceTime({hours});

    expect((await getOverview(organisation)).attention).toMatchObject(expectedItems);
  });

  test('lists open ID reviews and deletion requests', async () => {
    const {organisation, employee} = await setUpEmployee();
    await bookVisit(await createVisitor(server, {idStatus: 'manual_review'}), organisation);
    await employee.api.post('/me/deletion-request');

    expect((await getOverview(organisation)).attention).toEqual([
      {kind: 'id_review', count: 1},
      {kind: 'deletion_request', count: 1},
    ]);
  });

  test("returns 404 for another organisation's siteId", async () => {
    const {admin} = await createOrganisation(server);
    const {site} = await createOrganisation(server);

    const response = await admin.api.get('/overview', {siteId: site.id});

    expect(getErrorOutcome(response)).toEqual([404, 'NOT_FOUND']);
  });
});
