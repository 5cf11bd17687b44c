import {INACTIVE_VISITOR_RETENTION_MONTHS} from '@portico/domain/privacy';
import {deleteExpiredIdempotencyKeys} from '../../platform/http/idempotencyRetention.js';
import {addDuration} from '../../platform/time.js';
import {erasePerson, lockPersonWithOrganisation} from './erasure.js';
import {listDuePersonIds, listInactiveVisitorIds} from './queries.js';
import {refreshScheduledTime} from './schedule.js';

/** One transaction per person, so that one refusal does not hold up the others. */
async function erasePeople(context, personIds, isStillDue) {
  for (const personId of personIds) {
    try {
      await context.transact(async db => {
        const person = await lockPersonWithOrganisation(db, personId);
        if (person && (await isStillDue(db, person))) await erasePerson(context, db, person);
      });
    } catch (error) {
      context.logger.error({err: error}, 'scheduled deletion failed and will be retried');
    }
  }
}

async function runDueDeletions(context) {
  const currentTime = context.clock.now();
  const personIds = await listDuePersonIds(context.database, currentTime);
  await erasePeople(context, personIds, async (db, person) => {
    const scheduledAt = await refreshScheduledTime(db, person);
    return scheduledAt !== null && scheduledAt <= currentTime;
  });
}

async function deleteInactiveVisitors(context) {
  const cutoffTime = addDuration(context.clock.now(), {months: -INACTIVE_VISITOR_RETENTION_MONTHS});
  const personIds = await listInactiveVisitorIds(context.database, cutoffTime);
  await erasePeople(context, personIds, async (db, person) => {
    const inactiveIds = await listInactiveVisitorIds(db, cutoffTime, person.id);
    return inactiveIds.length > 0;
  });
}

export const jobs = [
  {name: 'run-due-deletions', cron: '35 * * * *', run: runDueDeletions},
  {name: 'delete-inactive-visitors', cron: '45 2 * * *', run: deleteInactiveVisitors},
  {name: 'delete-expired-idempotency-keys', cron: '55 2 * * *', run: deleteExpiredIdempotencyKeys},
];
