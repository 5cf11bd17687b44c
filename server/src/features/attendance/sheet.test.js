import {beforeAll, beforeEach, describe, expect, test} from 'vitest';
import {
  createEmployee,
  createOrganisation,
  createSite,
} from '../../../../test/factories/accounts.js';
import {createLocation, recordShift} from '../../../../test/factories/attendance.js';
import {createEnrolledEmployee} from '../../../../test/factories/face.js';
import {createApprovedLeave} from '../../../../test/factories/leave.js';
import {getErrorOutcome, unwrapBody} from '../../../../test/support/apiClient.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';

const server = setUpTestServer();
const DAY_SHEET = '/attendance/sheet/days/2027-03-02';
const MONTH_SHEET = '/attendance/sheet/months/2027-03';
const MARCH = {from: '2027-03-01', to: '2027-03-31'};
const DEPOT_LOCATION = createLocation(5000);

let admin;
let depot;

// On 2 March Ana completes a shift at the depot, Ben misses his check-out, Carla (last seen at the
// depot) is on leave and the admin is absent. Dev left on 1 March.
beforeAll(async () => {
  const organisation = await createOrganisation(server);
  admin = organisation.admin;
  depot = await createSite(admin, {name: 'Depot', lat: DEPOT_LOCATION.lat});
  const ana = await createEnrolledEmployee(server, organisation, {name: 'Ana Núñez'});
  const ben = await createEnrolledEmployee(server, organisation, {name: 'Ben Cole'});
  const carla = await createEnrolledEmployee(server, organisation, {name: 'Carla Diaz'});
  const dev = await createEmployee(server, organisation, {name: 'Dev Patel'});
  await admin.api.post(`/employees/${dev.id}/deactivate`);
  await createApprovedLeave(organisation, carla, {from: '2027-03-02', to: '2027-03-02'});
  await recordShift(server, carla, '2027-03-01T09:00Z', '2027-03-01T10:00Z', DEPOT_LOCATION);
  await recordShift(server, ana, '2027-03-01T09:00:50Z', '2027-03-01T17:00:10Z');
  await recordShift(server, ana, '2027-03-02T09:00Z', '2027-03-02T15:00Z', DEPOT_LOCATION);
  await recordShift(server, ben, '2027-03-02T09:00Z');
});

beforeEach(() => server.clock.setTime('2027-03-03T08:00Z'));

async function listNames(path, query) {
  const {items} = await unwrapBody(admin.api.get(path, query));
  return items.map(item => item.person.name);
}

describe('GET /attendance/sheet/days/:date', () => {
  test('lists everyone who was employed that day, with status and hours', async () => {
    const {body} = await admin.api.get(DAY_SHEET);

    expect(body.items).toMatchObject([
      {person: {name: 'Ana Núñez'}, status: 'present', record: {workedMinutes: 360}},
      {person: {name: 'Ben Cole'}, status: 'partial'},
      {person: {name: 'Carla Diaz'}, status: 'leave'},
      {person: {name: 'Meera Nair'}, status: 'absent'},
    ]);
  });

  test.each([
    ['checked_in', ['Ana Núñez', 'Ben Cole']],
    ['partial', ['Ben Cole']],
    ['leave', ['Carla Diaz']],
    ['not_in', ['Meera Nair']],
  ])('applies the filter %s', async (filter, expectedNames) => {
    expect(await listNames(DAY_SHEET, {filter})).toEqual(expectedNames);
  });

  test('searches names without regard to accents', async () => {
    expect(await listNames(DAY_SHEET, {search: 'nunez'})).toEqual(['Ana Núñez']);
  });

  test('lists someone without a check-in under the site of their latest record', async () => {
    expect(await listNames(DAY_SHEET, {siteId: depot.id})).toEqual(['Ana Núñez', 'Carla Diaz']);
  });

  test('continues after nextCursor', async () => {
    const {nextCursor} = await unwrapBody(admin.api.get(DAY_SHEET, {limit: 3}));

    expect(await listNames(DAY_SHEET, {cursor: nextCursor})).toEqual(['Meera Nair']);
  });

  test("returns 404 for another organisation's siteId", async () => {
    const {site} = await createOrganisation(server);

    const response = await admin.api.get(DAY_SHEET, {siteId: site.id});

    expect(getErrorOutcome(response)).toEqual([404, 'NOT_FOUND']);
  });
});

describe('GET /attendance/sheet/months/:month', () => {
  test("sums each employee's days and hours", async () => {
    const {body} = await admin.api.get(MONTH_SHEET, {limit: 2});

    expect(body.items.map(item => item.summary)).toMatchObject([
      {presentDays: 2, workedMinutes: 840},
      {partialDays: 1, absentDays: 1, workedMinutes: 0},
    ]);
  });

  test('counts a day at another site as neither hours nor an absence', async () => {
    const {body} = await admin.api.get(MONTH_SHEET, {siteId: depot.id});

    expect(body.items[0].summary).toMatchObject({workedMinutes: 360, absentDays: 0});
  });
});

describe('GET /attendance/totals', () => {
  test('agrees with the hours of the month sheet', async () => {
    const {items} = await unwrapBody(admin.api.get(MONTH_SHEET));
    const expectedMinutes = items.reduce((sum, item) => sum + item.summary.workedMinutes, 0);

    const {body} = await admin.api.get('/attendance/totals', MARCH);

    expect(body).toMatchObject({recordCount: 4, partialCount: 1, workedMinutes: expectedMinutes});
  });

  test.each([
    ['2027-03-02', '2027-03-01'],
    ['2020-01-01', '2027-03-01'],
  ])('returns 400 for the range %s to %s', async (from, to) => {
    const response = await admin.api.get('/attendance/totals', {from, to});

    expect(getErrorOutcome(response)).toEqual([400, 'VALIDATION_FAILED']);
  });
});
