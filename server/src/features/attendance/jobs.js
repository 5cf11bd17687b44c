import {notifyPeople} from '../notifications/service.js';
import {buildMissingCheckOutNotification} from './notifications.js';
import {publishAttendanceChange} from './publishAttendanceChange.js';
import {claimUnremindedRecords} from './queries/records.js';

const REMINDER_BATCH_SIZE = 200;

/** Returns the number of records handled. */
function sendReminderBatch(context) {
  return context.transact(async db => {
    const records = await claimUnremindedRecords(db, context.clock.now(), REMINDER_BATCH_SIZE);
    for (const {orgId, personId, date} of records.filter(record => record.isActive)) {
      await notifyPeople(context, db, [personId], buildMissingCheckOutNotification(date));
      publishAttendanceChange(context, db, {id: personId, orgId});
    }
    return records.length;
  });
}

async function remindOfMissingCheckOuts(context) {
  let recordCount;
  do {
    recordCount = await sendReminderBatch(context);
  } while (recordCount === REMINDER_BATCH_SIZE);
}

export const jobs = [
  {name: 'remind-of-missing-check-outs', cron: '*/15 * * * *', run: remindOfMissingCheckOuts},
];
