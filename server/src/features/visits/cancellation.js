import {assertVisitCancellable} from '@portico/domain/visits';
import {recordAuditEvent} from '../audit/service.js';
import {emailVisitor, notifyHost, notifyVisitor, notifyVisitorOfClosure} from './visitEvents.js';
import {buildVisitActionEvent} from './auditEvents.js';
import {describeVisit} from './describeVisit.js';
import {listUpcomingVisits} from './queries.js';
import {finishVisit} from './transitions.js';
import {lockAccessibleVisit, lockVisitorAndVisit} from './visitAccess.js';

// An unavailable host cannot act on a notification, and one must not name a deleted visitor.
const REASONS_HIDDEN_FROM_HOST = ['host_unavailable', 'organisation_closed', 'visitor_deleted'];

/**
 * `cancelReason` is visitor, visitor_deleted, organisation, organisation_closed, host_unavailable
 * or site_unavailable.
 */
async function applyCancellation(context, db, lockedVisit, cancelReason) {
  const visit = await finishVisit(context, db, lockedVisit, {status: 'cancelled', cancelReason});
  if (cancelReason === 'visitor') await emailVisitor(context, db, visit, 'cancelled');
  else if (cancelReason === 'organisation_closed') await notifyVisitorOfClosure(context, db, visit);
  else await notifyVisitor(context, db, visit, 'cancelled');
  if (!REASONS_HIDDEN_FROM_HOST.includes(cancelReason)) {
    await notifyHost(context, db, visit, 'cancelled');
  }
  return visit;
}

export function cancelVisit(context, visitId) {
  const {actor, clock} = context;
  return context.transact(async db => {
    const lockedVisit = await lockAccessibleVisit(db, actor, visitId);
    const isVisitor = actor.id === lockedVisit.visitorId;
    assertVisitCancellable(lockedVisit, {isVisitor, currentTime: clock.now()});

    const cancelReason = isVisitor ? 'visitor' : 'organisation';
    const visit = await applyCancellation(context, db, lockedVisit, cancelReason);
    if (!isVisitor) await recordAuditEvent(context, db, buildVisitActionEvent('cancelled', visit));
    return describeVisit(context, visit);
  });
}

/** `owner` holds a visitorId, hostId or siteId. A visit that is under way is left to finish. */
export async function cancelUpcomingVisits(context, db, owner, cancelReason) {
  for (const visit of await listUpcomingVisits(db, owner, context.clock.now())) {
    const lockedVisit = await lockVisitorAndVisit(db, visit);
    if (['pending', 'approved'].includes(lockedVisit.status)) {
      await applyCancellation(context, db, lockedVisit, cancelReason);
    }
  }
}
