import {INACTIVE_VISITOR_RETENTION_MONTHS} from '@portico/domain/privacy';
import {deleteExpiredIdempotencyKeys} from '../../platform/http/idempotencyRetention.js';
import {addDuration} from '../../platform/time.js';
import {erasePerson, lockPersonWithOrganisation} from './erasure.js';
import {findOpenRequest, listDuePersonIds, listInactiveVisitorIds} from './queries.js';

/** One transaction per person, so that one refusal does not hold up the others. */
async function erasePeople(context, personIds, isStillDue) {
  for (const personId of personIds) {
    try {
      await context.transact(async db => {
        const person = await lockPersonWithOrganisation(db, personId);
        if (person && (await isStillDue(db, personId))) await erasePerson(context, db, person);
      });
    } catch (error) {
      context.logger.error({err: error}, 'scheduled deletion failed and will be retried');
    }
  }
}

async function runDueDeletions(context) {
  const currentTime = context.clock.now();
  const personIds = await listDuePersonIds(context.database, currentTime);
  await erasePeople(context, personIds, async (db, personId) => {
    const request = await findOpenRequest(db, personId);
    return request !== null && request.scheduledAt <= currentTime;
  });
}

async function deleteInactiveVisitors(context) {
  const cutoffTime = addDuration(context.clock.now(), {months: -INACTIVE_VISITOR_RETENTION_MONTHS});
  const personIds = await listInactiveVisitorIds(context.database, cutoffTime);
  await erasePeople(context, personIds, async (db, personId) => {
    const inactiveIds = await listInactiveVisitorIds(db, cutoffTime, personId);
    return inactiveIds.length > 0;
  });
}

export const jobs = [
  {name: 'run-due-deletions', cron: '35 * * * *', run: runDueDeletions},
  {name: 'delete-inactive-visitors', cron: '45 2 * * *', run: deleteInactiveVisitors},
  {name: 'delete-expired-idempotency-keys', cron: '55 2 * * *', run: deleteExpiredIdempotencyKeys},
];
