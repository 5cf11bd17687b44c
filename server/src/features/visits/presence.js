import {assertVisitClosable, assertVisitorOnSite} from '@portico/domain/visits';
import {recordAuditEvent} from '../audit/service.js';
import {publishVisitChange} from './visitEvents.js';
import {buildVisitActionEvent} from './auditEvents.js';
import {describeVisit} from './describeVisit.js';
import {updateVisit} from './queries.js';
import {finishVisit} from './transitions.js';
import {lockAccessibleVisit} from './visitAccess.js';

/** A second entry keeps the time of the first and puts the visitor back on the on-site list. */
export async function checkInVisit(context, db, lockedVisit) {
  const visit = await updateVisit(db, lockedVisit, {
    status: 'checked_in',
    checkedInAt: lockedVisit.checkedInAt ?? context.clock.now(),
    checkedOutAt: null,
  });
  publishVisitChange(context, db, visit);
  return visit;
}

/** The status does not change, so the visitor may enter again until the visit's end. */
export function checkOutVisit(context, visitId) {
  const {actor, clock} = context;
  return context.transact(async db => {
    const lockedVisit = await lockAccessibleVisit(db, actor, visitId);
    assertVisitorOnSite(lockedVisit);

    const visit = await updateVisit(db, lockedVisit, {checkedOutAt: clock.now()});
    if (actor.id !== visit.visitorId) {
      await recordAuditEvent(context, db, buildVisitActionEvent('checked_out', visit));
    }
    publishVisitChange(context, db, visit);
    return describeVisit(context, visit);
  });
}

/** Completes a visit before its end, and checks the visitor out. */
export function closeVisit(context, visitId) {
  const {actor, clock} = context;
  return context.transact(async db => {
    const lockedVisit = await lockAccessibleVisit(db, actor, visitId);
    assertVisitClosable(lockedVisit, clock.now());

    const visit = await finishVisit(context, db, lockedVisit, {
      status: 'completed',
      checkedOutAt: lockedVisit.checkedOutAt ?? clock.now(),
    });
    await recordAuditEvent(context, db, buildVisitActionEvent('closed', visit));
    return describeVisit(context, visit);
  });
}
