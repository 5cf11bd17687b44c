import {describe, expect, test, vi} from 'vitest';
import {
  createEmployee,
  createOrganisation,
  createSite,
} from '../../../../test/factories/accounts.js';
import {
  createLocation,
  getAttendanceDay,
  markAttendance,
  markAttendanceAt,
  recordShift,
} from '../../../../test/factories/attendance.js';
import {
  createConsentingEmployee,
  createEnrolledEmployee,
  createFrames,
  FACE_RESULTS,
} from '../../../../test/factories/face.js';
import {failFaceChecks} from '../../../../test/factories/security.js';
import {getErrorOutcome} from '../../../../test/support/apiClient.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';
import {connectTestSocket, waitForEvent} from '../../../../test/support/testSocket.js';

const server = setUpTestServer();

async function setUpEmployee() {
  const organisation = await createOrganisation(server);
  return {...organisation, employee: await createEnrolledEmployee(server, organisation)};
}

function listStoredRecords(employee) {
  const sql = 'SELECT in_at, out_at FROM attendance_records WHERE person_id = $1';
  return server.database.queryRows(sql, [employee.id]);
}

function listAttempts(employee) {
  const sql = `SELECT outcome FROM face_attempts WHERE person_id = $1 AND purpose = 'attendance'`;
  return server.database.queryRows(sql, [employee.id]);
}

/** Holds every face check until `count` of them are running, so that they overlap for certain. */
function synchroniseFaceChecks(count) {
  const {verifyFace} = server.faceEngine;
  const resolvers = [];
  const spy = vi.spyOn(server.faceEngine, 'verifyFace').mockImplementation(async input => {
    await new Promise(resolve => {
      if (resolvers.push(resolve) < count) return;
      spy.mockRestore();
      resolvers.forEach(resume => resume());
    });
    return verifyFace(input);
  });
}

describe('POST /attendance/mark', () => {
  test('checks in with the time, site and coordinates', async () => {
    const {employee, site} = await setUpEmployee();
    const {lat, lng} = createLocation(24);

    const response = await markAttendanceAt(server, employee, '2027-03-01T09:02Z', {lat, lng});

    expect(response.body).toMatchObject({
      personId: employee.id,
      siteId: site.id,
      date: '2027-03-01',
      inAt: '2027-03-01T09:02:00.000+00:00',
      outAt: null,
      inLat: lat,
      inLng: lng,
      source: 'face',
      status: 'present',
      punch: {type: 'in', siteName: 'North Office', distanceM: 24},
    });
  });

  test('returns 422 CHECK_OUT_TOO_EARLY at 09:31:59 after a check-in at 09:02', async () => {
    const {employee} = await setUpEmployee();
    await recordShift(server, employee, '2027-03-01T09:02Z');

    const response = await markAttendanceAt(server, employee, '2027-03-01T09:31:59Z');

    expect(getErrorOutcome(response)).toEqual([422, 'CHECK_OUT_TOO_EARLY']);
  });

  test('checks out at 09:32:00 after a check-in at 09:02', async () => {
    const {employee} = await setUpEmployee();
    await recordShift(server, employee, '2027-03-01T09:02Z');

    const response = await markAttendanceAt(server, employee, '2027-03-01T09:32Z');

    expect(response.body).toMatchObject({workedMinutes: 30, punch: {type: 'out'}});
  });

  test('sets outAt to 18:00 after passes at 09:00, 13:00 and 18:00', async () => {
    const {employee} = await setUpEmployee();
    await recordShift(server, employee, '2027-03-01T09:00Z', '2027-03-01T13:00Z');

    const response = await markAttendanceAt(server, employee, '2027-03-01T18:00Z');

    expect(response.body.outAt).toBe('2027-03-01T18:00:00.000+00:00');
  });

  test('ignores a device clock of 18:15 when the server is at 18:00', async () => {
    const {employee} = await setUpEmployee();
    await recordShift(server, employee, '2027-03-01T09:00Z');
    const deviceTime = '2027-03-01T18:15:00Z';

    const response = await markAttendanceAt(server, employee, '2027-03-01T18:00Z', {
      at: deviceTime,
      outAt: deviceTime,
    });

    expect(response.body.outAt).toBe('2027-03-01T18:00:00.000+00:00');
  });

  test('returns the first result for a repeated Idempotency-Key', async () => {
    const {employee} = await setUpEmployee();
    const request = [employee, {frames: createFrames()}, {'Idempotency-Key': 'mark-1'}];
    const firstResponse = await markAttendance(...request);
    server.clock.advanceTime({hours: 1});

    const secondResponse = await markAttendance(...request);

    expect(secondResponse.body).toEqual(firstResponse.body);
  });

  test.each([
    ['mismatch', 'FACE_MISMATCH'],
    ['tooDark', 'POOR_QUALITY'],
  ])('stores no record when the face result is %s', async (resultName, expectedCode) => {
    const {employee} = await setUpEmployee();
    server.faceEngine.setResult(FACE_RESULTS[resultName]);

    const response = await markAttendance(employee);

    expect(getErrorOutcome(response)).toEqual([422, expectedCode]);
    expect(await listStoredRecords(employee)).toEqual([]);
  });

  test.each([
    ['outside the geofence', createLocation(2000)],
    ['within 30 minutes of the check-in', {}],
  ])('runs no inference for a mark %s', async (_description, overrides) => {
    const {employee} = await setUpEmployee();
    await recordShift(server, employee, '2027-03-01T09:00Z');
    const verifyFace = vi.spyOn(server.faceEngine, 'verifyFace');

    await markAttendance(employee, overrides);

    expect(verifyFace).not.toHaveBeenCalled();
    verifyFace.mockRestore();
  });

  test("tells the manager's socket", async () => {
    const organisation = await createOrganisation(server);
    const manager = await createEmployee(server, organisation);
    const employee = await createEnrolledEmployee(server, organisation, {managerId: manager.id});
    const topics = waitForEvent(await connectTestSocket(server, manager.token), 'dataChanged');

    await markAttendance(employee);

    expect(await topics).toEqual(['Attendance']);
  });

  test('stores a punch whose time cannot be updated', async () => {
    const {employee} = await setUpEmployee();
    const {punch} = await recordShift(server, employee, '2027-03-01T09:00Z');

    const update = server.database.execute(
      `UPDATE attendance_punches SET at = at - interval '1 hour' WHERE id = $1`,
      [punch.id],
    );

    await expect(update).rejects.toThrow('can only set the location columns to null');
  });
});

describe('the location of a mark', () => {
  test('is accepted at an accuracy of 100 m', async () => {
    const {employee} = await setUpEmployee();

    expect((await markAttendance(employee, {accuracyM: 100})).status).toBe(200);
  });

  test.each([
    [{accuracyM: 101}, 422, 'LOCATION_INACCURATE'],
    [{isMocked: true}, 422, 'LOCATION_MOCKED'],
    [createLocation(201), 422, 'OUTSIDE_GEOFENCE'],
    [{lat: undefined}, 400, 'VALIDATION_FAILED'],
    [{accuracyM: undefined}, 400, 'VALIDATION_FAILED'],
    [{lng: 'east'}, 400, 'VALIDATION_FAILED'],
  ])('%o returns %i %s and stores no record', async (overrides, status, code) => {
    const {employee} = await setUpEmployee();

    const response = await markAttendance(employee, overrides);

    expect(getErrorOutcome(response)).toEqual([status, code]);
    expect(await listStoredRecords(employee)).toEqual([]);
  });

  test('selects the nearest of two geofences that contain it', async () => {
    const {admin, employee} = await setUpEmployee();
    await createSite(admin, {name: 'Warehouse', lat: createLocation(150).lat});

    const response = await markAttendance(employee, createLocation(100));

    expect(response.body.siteName).toBe('Warehouse');
  });

  test("is outside the geofence at another organisation's site", async () => {
    const {employee} = await setUpEmployee();
    const location = createLocation(5000);
    const {admin: otherAdmin} = await createOrganisation(server, {hasSite: false});
    const otherSite = await createSite(otherAdmin, {lat: location.lat});

    const response = await markAttendance(employee, {...location, siteId: otherSite.id});

    expect(getErrorOutcome(response)).toEqual([422, 'OUTSIDE_GEOFENCE']);
  });

  test('is outside the geofence at an archived site', async () => {
    const {admin, employee, site} = await setUpEmployee();
    await recordShift(server, employee, '2027-03-01T09:00Z');
    await admin.api.delete(`/sites/${site.id}`);

    const response = await markAttendanceAt(server, employee, '2027-03-02T09:00Z');

    expect(getErrorOutcome(response)).toEqual([422, 'OUTSIDE_GEOFENCE']);
  });
});

describe('three marks at once', () => {
  const identicalFrames = createFrames();

  test.each([
    ['distinct', createFrames],
    ['identical', () => identicalFrames],
  ])('with %s frames give one record without outAt and no failure', async (_kind, getFrames) => {
    const {employee} = await setUpEmployee();
    synchroniseFaceChecks(3);

    await Promise.all([1, 2, 3].map(() => markAttendance(employee, {frames: getFrames()})));

    expect(await listStoredRecords(employee)).toEqual([{inAt: server.clock.now(), outAt: null}]);
    expect(await listAttempts(employee)).toEqual([{outcome: 'passed'}]);
  });

  test('at check-out with identical frames give one punch and no failure', async () => {
    const {employee} = await setUpEmployee();
    await recordShift(server, employee, '2027-03-01T09:00Z');
    server.clock.setTime('2027-03-01T18:00Z');
    const frames = createFrames();
    synchroniseFaceChecks(3);

    await Promise.all([1, 2, 3].map(() => markAttendance(employee, {frames})));

    const {punches} = await getAttendanceDay(employee, '2027-03-01');
    expect(punches).toMatchObject([{type: 'in'}, {type: 'out'}]);
    expect(await listAttempts(employee)).toEqual([{outcome: 'passed'}, {outcome: 'passed'}]);
  });
});

describe('POST /attendance/precheck', () => {
  const precheck = (employee, overrides) =>
    employee.api.post('/attendance/precheck', {...createLocation(), ...overrides});

  test('names the site and the punch type', async () => {
    const {employee} = await setUpEmployee();

    const response = await precheck(employee);

    expect(response.body).toEqual({
      punchType: 'in',
      siteName: 'North Office',
      distanceM: 24,
      previousShift: null,
    });
  });

  test('reports the minutes left under the 30-minute rule', async () => {
    const {employee} = await setUpEmployee();
    await recordShift(server, employee, '2027-03-01T09:02Z');
    server.clock.setTime('2027-03-01T09:10Z');

    const {body} = await precheck(employee);

    expect(body.error).toMatchObject({code: 'CHECK_OUT_TOO_EARLY', details: {waitMinutes: 22}});
  });

  test('returns 423 FACE_LOCKED after five failed marks', async () => {
    const {employee} = await setUpEmployee();
    await failFaceChecks(server, employee, 5);

    expect(getErrorOutcome(await precheck(employee))).toEqual([423, 'FACE_LOCKED']);
  });

  test.each([
    ['CONSENT_REQUIRED', createEmployee],
    ['FACE_NOT_ENROLLED', createConsentingEmployee],
  ])('returns %s before an enrolment', async (expectedCode, createPerson) => {
    const employee = await createPerson(server, await createOrganisation(server));

    expect((await precheck(employee)).body.error.code).toBe(expectedCode);
  });
});
