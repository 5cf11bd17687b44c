import {unwrapBody} from '../support/apiClient.js';
import {SITE_LOCATION} from './accounts.js';
import {createFrames} from './face.js';

const METRES_PER_DEGREE_OF_LATITUDE = 111195;

/** An accurate position fix, `distanceM` north of the default site. */
export function createLocation(distanceM = 24) {
  const lat = SITE_LOCATION.lat + distanceM / METRES_PER_DEGREE_OF_LATITUDE;
  return {lat, lng: SITE_LOCATION.lng, accuracyM: 12};
}

/** Returns the response, whatever its status. */
export function markAttendance(employee, overrides, headers) {
  const form = {frames: createFrames(), ...createLocation(), ...overrides};
  return employee.api.postForm('/attendance/mark', form, headers);
}

/** Moves the clock to `instant` and returns the response, whatever its status. */
export function markAttendanceAt(server, employee, instant, overrides) {
  server.clock.setTime(instant);
  return markAttendance(employee, overrides);
}

/** Checks in and, with outInstant, out. Leaves the clock at the last punch. Returns the record. */
export async function recordShift(server, employee, inInstant, outInstant, overrides) {
  const record = await unwrapBody(markAttendanceAt(server, employee, inInstant, overrides));
  if (!outInstant) return record;
  return unwrapBody(
    markAttendanceAt(server, employee, outInstant, {...overrides, punchType: 'out'}),
  );
}

export function getAttendanceDay(person, date, query) {
  return unwrapBody(person.api.get(`/attendance/days/${date}`, query));
}

/** Returns the response, whatever its status. */
export function submitRegularisation(employee, overrides) {
  return employee.api.post('/regularisations', {
    date: '2027-02-26',
    inTime: '09:00',
    outTime: '18:00',
    reason: 'My phone ran out of battery',
    ...overrides,
  });
}

export function createRegularisation(employee, overrides) {
  return unwrapBody(submitRegularisation(employee, overrides));
}

/** Returns the response, whatever its status. */
export function submitCorrection(admin, employee, overrides) {
  return admin.api.post('/attendance/corrections', {
    personId: employee.id,
    date: '2027-02-26',
    inTime: '08:30',
    outTime: '17:00',
    reason: 'Times from the paper register',
    ...overrides,
  });
}

export function correctAttendance(admin, employee, overrides) {
  return unwrapBody(submitCorrection(admin, employee, overrides));
}
