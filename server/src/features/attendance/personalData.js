import {describeRecord} from './describeRecord.js';
import {clearCorrectionReasons, listCorrections} from './queries/corrections.js';
import {clearPunchLocations, listPunches} from './queries/punches.js';
import {clearRecordLocations, listAllRecords} from './queries/records.js';

export async function exportPersonalData({clock}, db, person) {
  const records = await listAllRecords(db, person.id);
  return {
    attendanceRecords: records.map(record => describeRecord(record, clock.now())),
    attendancePunches: await listPunches(db, person.id, null),
    attendanceCorrections: await listCorrections(db, person.id, null),
  };
}

/** The rows and their times stay, so that the organisation's totals do not change. */
export async function erasePersonalData(_context, db, person) {
  await clearRecordLocations(db, person.id);
  await clearPunchLocations(db, person.id);
  await clearCorrectionReasons(db, person.id);
}
