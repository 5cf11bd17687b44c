import {ApiError} from '@portico/domain/errors';
import {assertVisitApprovable, getVisitStatus} from '@portico/domain/visits';
import {formatZonedTimestamp} from '../../platform/time.js';
import {checkVisitorId, checkVisitorIds} from '../govIds/idStatus.js';
import {deleteReviewWithoutPendingVisit} from '../govIds/reviewQueries.js';
import {isVisitorBlocked} from '../visitors/blockQueries.js';
import {notifyHost, notifyVisitor, publishVisitChange} from './visitEvents.js';
import {describeVisitForStaff} from './describeVisitDetail.js';
import {findVisit, listVisitsById, lockVisit, recordApprovedId, updateVisit} from './queries.js';

async function assertDecidable(context, db, {subjectId, decision}) {
  const visit = await lockVisit(db, subjectId);
  if (getVisitStatus(visit, context.clock.now()) === 'expired') {
    throw new ApiError('VISIT_EXPIRED', `the visit ended at ${visit.end.toISOString()}`);
  }
  if (decision === 'rejected') return;
  assertVisitApprovable({
    idCheck: await checkVisitorId(context, db, visit),
    isBlocked: await isVisitorBlocked(db, visit.orgId, visit.visitorId),
  });
}

async function applyDecision(context, db, {subjectId, status, level}) {
  const lockedVisit = await lockVisit(db, subjectId);
  const visit = await updateVisit(db, lockedVisit, {status, level});
  publishVisitChange(context, db, visit);
  if (status === 'pending') return;

  if (status === 'approved') await recordApprovedId(db, visit.id);
  else await deleteReviewWithoutPendingVisit(db, visit.orgId, visit.visitorId);
  await notifyVisitor(context, db, visit, status);
  await notifyHost(context, db, visit, status);
}

async function listSummaries(context, db, visitIds) {
  const visits = await listVisitsById(db, visitIds);
  const idChecks = await checkVisitorIds(context, db, visits);
  return visits.map(({id, start, end, siteName, timeZone}, index) => ({
    id,
    start: formatZonedTimestamp(start, timeZone),
    end: formatZonedTimestamp(end, timeZone),
    siteName,
    isIdVerified: idChecks[index].status === 'verified',
  }));
}

async function getDetail(context, db, visitId) {
  return describeVisitForStaff(context, db, await findVisit(db, visitId));
}

export const approvalSubject = {
  name: 'visit',
  hasOwnDecisionNotification: true,
  assertDecidable,
  applyDecision,
  listSummaries,
  getDetail,
};
