import {describePunch, describeTimes} from '../attendance/describeRecord.js';
import {listPunches} from '../attendance/queries/punches.js';
import {findRecord} from '../attendance/queries/records.js';
import {findReplacedTimes} from './queries.js';

export function describeRegularisation(row) {
  const {id, date, siteName, reason, status, level, createdAt} = row;
  return {
    id,
    date,
    ...describeTimes(row, row.timeZone),
    siteName,
    reason,
    status,
    level,
    createdAt,
  };
}

/** Adds the day's punches and `before`, the times without this request. */
export async function describeRegularisationDetail(db, row) {
  const {id, personId, date, timeZone} = row;
  const before = (await findReplacedTimes(db, id)) ?? (await findRecord(db, personId, date));
  const punches = await listPunches(db, personId, date);
  return {
    ...describeRegularisation(row),
    before: before?.inAt ? describeTimes(before, timeZone) : null,
    punches: punches.map(describePunch),
  };
}
