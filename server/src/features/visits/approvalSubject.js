import {ApiError} from '@portico/domain/errors';
import {assertVisitApprovable, getVisitStatus} from '@portico/domain/visits';
import {formatZonedTimestamp} from '../../platform/time.js';
import {checkVisitorId} from '../govIds/idStatus.js';
import {isVisitorBlocked} from '../visitors/blockQueries.js';
import {notifyHost, notifyVisitor, publishVisitChange} from './announcements.js';
import {describeVisitForStaff} from './describeVisitDetail.js';
import {findVisit, listVisitsById, lockVisit, updateVisit} from './queries.js';
import {finishVisit} from './transitions.js';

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
  if (status === 'rejected') await finishVisit(context, db, lockedVisit, {status});
  else publishVisitChange(context, db, await updateVisit(db, lockedVisit, {status, level}));
  if (status === 'pending') return;

  const visit = {...lockedVisit, status};
  await notifyVisitor(context, db, visit, status);
  await notifyHost(context, db, visit, status);
}

async function listSummaries(context, db, visitIds) {
  const summaries = [];
  for (const visit of await listVisitsById(db, visitIds)) {
    const idCheck = await checkVisitorId(context, db, visit);
    summaries.push({
      id: visit.id,
      start: formatZonedTimestamp(visit.start, visit.timeZone),
      end: formatZonedTimestamp(visit.end, visit.timeZone),
      siteName: visit.siteName,
      isIdVerified: idCheck.status === 'verified',
    });
  }
  return summaries;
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
