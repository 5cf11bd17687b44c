import {notifyVisitor, publishVisitChange} from './visitEvents.js';
import {listUpcomingVisits, lockVisit, updateVisit} from './queries.js';
import {restartApproval} from './transitions.js';

/** Withdraws what was approved for a visitor's previous face, name or ID. */
export async function revokeApprovals(context, db, visitor) {
  for (const {id} of await listUpcomingVisits(db, {visitorId: visitor.id}, context.clock.now())) {
    const lockedVisit = await lockVisit(db, id);
    if (lockedVisit.status === 'checked_in') {
      // Whoever entered stays on the on-site list, but the QR code admits nobody else.
      publishVisitChange(context, db, await updateVisit(db, lockedVisit, {qrToken: null}));
      continue;
    }
    const visit = await restartApproval(context, db, lockedVisit);
    if (lockedVisit.status === 'approved') await notifyVisitor(context, db, visit, 'reopened');
  }
}
