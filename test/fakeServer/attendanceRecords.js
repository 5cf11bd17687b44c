import {
  countWorkedMinutes,
  deriveRecord,
  describeDay,
  getRecordStatus,
  resolveShift,
} from '@portico/domain/attendance';
import {listDates, listWorkingDates} from '@portico/domain/leave';
import {SOCKET_EVENTS} from '@portico/domain/realtime';
import {listApprovedLeaveDays} from './leaveRoutes.js';
import {filterRecords, getRecord} from './records.js';

// Attendance in the fake server treats every site as being in UTC.

export const getUtcDate = instant => instant.toISOString().slice(0, 10);
export const formatInstant = instant => instant?.toISOString().replace('Z', '+00:00') ?? null;
export const describeTimes = ({inAt, outAt}) => ({
  inAt: formatInstant(inAt),
  outAt: formatInstant(outAt),
});
export const getSiteName = ({state}, siteId) => getRecord(state.sites, {id: siteId}).name;

export function findAttendanceRecord({state}, personId, date) {
  return filterRecords(state.attendanceRecords, {personId, date})[0] ?? null;
}

export function describeRecord(fake, record) {
  const {openUntil, ...fields} = record;
  return {
    ...fields,
    ...describeTimes(record),
    siteName: getSiteName(fake, record.siteId),
    status: getRecordStatus(record, fake.clock.now()),
    workedMinutes: countWorkedMinutes(record),
  };
}

export function listPunches(fake, personId, date) {
  return filterRecords(fake.state.punches, {personId, date}).map(
    ({id, type, at, siteId, distanceM}) => ({
      id,
      type,
      distanceM,
      at: formatInstant(at),
      siteName: getSiteName(fake, siteId),
    }),
  );
}

export function saveRecord(fake, personId, date, fields) {
  if (!findAttendanceRecord(fake, personId, date)) {
    fake.state.attendanceRecords.push({id: fake.createId(), personId, date});
  }
  const record = Object.assign(findAttendanceRecord(fake, personId, date), fields);
  fake.emitToPerson(personId, SOCKET_EVENTS.dataChanged, ['Attendance']);
  return describeRecord(fake, record);
}

/** Converts a form's `{date, siteId, inTime, outTime}` to `{siteId, inAt, outAt}`. */
export function resolveShiftInput(fake, orgId, input) {
  const site = getRecord(fake.state.sites, {orgId, ...(input.siteId && {id: input.siteId})});
  if (input.isAbsent) return {siteId: site.id, inAt: null, outAt: null};
  const getInstant = (date, time) => new Date(`${date}T${time}Z`);
  return {siteId: site.id, ...resolveShift(input, fake.clock.now(), getInstant)};
}

export function applyCorrection(fake, correction) {
  const {personId, date} = correction;
  const appliedAt = formatInstant(fake.clock.now());
  fake.state.corrections.push({
    regularisationId: null,
    ...correction,
    id: fake.createId(),
    appliedAt,
  });
  const punches = filterRecords(fake.state.punches, {personId, date});
  return saveRecord(fake, personId, date, deriveRecord(punches, correction));
}

export function listCorrections({state}, personId, date) {
  return filterRecords(state.corrections, {personId, date}).map(correction => {
    const {id, origin, regularisationId, reason, appliedAt, authorId} = correction;
    const authorName = getRecord(state.people, {id: authorId}).name;
    return {
      id,
      origin,
      regularisationId,
      reason,
      appliedAt,
      authorName,
      ...describeTimes(correction),
    };
  });
}

export function listDays(fake, person, range) {
  const {state, clock} = fake;
  const {workingDays} = getRecord(state.organisations, {id: person.orgId});
  const holidays = filterRecords(state.holidays, {orgId: person.orgId});
  const records = filterRecords(state.attendanceRecords, {personId: person.id});
  const calendar = {
    records: records.map(record => describeRecord(fake, record)),
    leaveDays: listApprovedLeaveDays(fake, person.id),
    holidays,
    workingDates: listWorkingDates(range, {
      workingDays,
      holidayDates: holidays.map(({date}) => date),
    }),
    today: getUtcDate(clock.now()),
    joinedOn: getUtcDate(person.joinedAt),
  };
  return listDates(range.from, range.to).map(date => describeDay(date, calendar));
}
