import {beforeEach, expect, test} from 'vitest';
import {createOrganisation} from '../factories/accounts.js';
import {
  createLocation,
  getAttendanceDay,
  markAttendance,
  markAttendanceAt,
} from '../factories/attendance.js';
import {createEnrolledEmployee, createFrames, FACE_RESULTS} from '../factories/face.js';
import {getErrorOutcome} from '../support/apiClient.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = setUpTestServer();
let employee;

beforeEach(async () => {
  employee = await createEnrolledEmployee(server, await createOrganisation(server));
});

async function getTodayRecord() {
  return (await getAttendanceDay(employee, '2027-03-01')).record;
}

/** Sends all of a valid mark but its last bytes, and then drops the connection. */
async function sendInterruptedMark() {
  const form = new FormData();
  Object.entries(createLocation()).forEach(([name, value]) => form.append(name, value));
  createFrames().forEach(frame => form.append('frames', new File([frame], 'frame.jpg')));
  const encodedForm = new Response(form);
  const bytes = Buffer.from(await encodedForm.arrayBuffer());
  const connection = new AbortController();

  async function* streamUntilDisconnect() {
    yield bytes.subarray(0, -100);
    // A round trip on another connection lets the server receive the bytes above first.
    await employee.api.get('/me');
    connection.abort();
  }

  return fetch(`${server.url}/api/attendance/mark`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${employee.token}`,
      'Content-Type': encodedForm.headers.get('Content-Type'),
    },
    body: streamUntilDisconnect(),
    duplex: 'half',
    signal: connection.signal,
  });
}

test('acceptance check 3: a printed photo is refused, logged as a spoof and not recorded', async () => {
  server.faceEngine.setResult(FACE_RESULTS.spoof);

  const response = await markAttendance(employee);

  expect(getErrorOutcome(response)).toEqual([422, 'SPOOF_DETECTED']);
  expect(await getTodayRecord()).toBeNull();
  const attempts = await server.database.queryRows(
    `SELECT liveness FROM face_attempts WHERE person_id = $1 AND purpose = 'attendance'`,
    [employee.id],
  );
  expect(attempts).toEqual([{liveness: 'spoof'}]);
});

test('acceptance check 4: a check-in at 09:02 sets inAt and a pass at 09:10 is refused', async () => {
  await markAttendanceAt(server, employee, '2027-03-01T09:02Z');

  const secondResponse = await markAttendanceAt(server, employee, '2027-03-01T09:10Z');

  expect(getErrorOutcome(secondResponse)).toEqual([422, 'CHECK_OUT_TOO_EARLY']);
  expect(await getTodayRecord()).toMatchObject({
    inAt: '2027-03-01T09:02:00.000+00:00',
    outAt: null,
  });
});

test('acceptance check 5: a mark 2 km from every site is outside the geofence', async () => {
  const {body} = await markAttendance(employee, createLocation(2000));

  expect(body.error).toMatchObject({code: 'OUTSIDE_GEOFENCE', details: {distanceM: 2000}});
  expect(await getTodayRecord()).toBeNull();
});

test('acceptance check 12: a mark that loses its connection creates no record', async () => {
  await expect(sendInterruptedMark()).rejects.toThrow();

  expect(await getTodayRecord()).toBeNull();
});
