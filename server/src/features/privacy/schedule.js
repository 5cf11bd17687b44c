import {EMPLOYEE_DELETION_DELAY_DAYS, VISITOR_DELETION_DELAY_DAYS} from '@portico/domain/privacy';
import {addDuration} from '../../platform/time.js';
import {findLastGateEventTime, findOpenRequest, setScheduledAt} from './queries.js';

/** A visitor never waits longer than an employee, however often their QR code is scanned. */
export async function computeScheduledTime(db, person, requestedAt) {
  const latestTime = addDuration(requestedAt, {days: EMPLOYEE_DELETION_DELAY_DAYS});
  if (person.orgId) return latestTime;
  const lastEventAt = await findLastGateEventTime(db, person.id);
  if (!lastEventAt) return requestedAt;

  const retainedUntil = addDuration(lastEventAt, {days: VISITOR_DELETION_DELAY_DAYS});
  if (retainedUntil > latestTime) return latestTime;
  return retainedUntil > requestedAt ? retainedUntil : requestedAt;
}

/**
 * Updates the person's open request for the gate events since it was made. Returns its
 * scheduledAt, or null without a request.
 */
export async function refreshScheduledTime(db, person) {
  const request = await findOpenRequest(db, person.id);
  if (!request) return null;
  const scheduledAt = await computeScheduledTime(db, person, request.requestedAt);
  await setScheduledAt(db, request.id, scheduledAt);
  return scheduledAt;
}
