import {startApproval, withdrawApproval} from '../approvals/service.js';
import {deleteReviewWithoutPendingVisit} from '../govIds/reviewQueries.js';
import {openIdReview} from '../govIds/reviewService.js';
import {publishVisitChange} from './visitEvents.js';
import {createQrToken} from './qrPayload.js';
import {updateVisit} from './queries.js';

export async function requestApproval(context, db, visit) {
  await startApproval(context, db, {
    subject: 'visit',
    subjectId: visit.id,
    orgId: visit.orgId,
    requesterId: visit.visitorId,
    hostId: visit.hostId,
  });
  await openIdReview(context, db, visit);
  publishVisitChange(context, db, visit);
}

/** Returns a visit to level 1 with a new qrToken, which invalidates its QR code. */
export async function restartApproval(context, db, lockedVisit, changes) {
  const visit = await updateVisit(db, lockedVisit, {
    ...changes,
    status: 'pending',
    level: 1,
    qrToken: createQrToken(),
  });
  await requestApproval(context, db, visit);
  return visit;
}

/** Applies a final status, and withdraws whatever still awaited a decision for the visit. */
export async function finishVisit(context, db, lockedVisit, changes) {
  const visit = await updateVisit(db, lockedVisit, changes);
  await withdrawApproval(context, db, {subject: 'visit', subjectId: visit.id});
  await deleteReviewWithoutPendingVisit(db, visit.orgId, visit.visitorId);
  publishVisitChange(context, db, visit);
  return visit;
}
