import {getVisitStatus} from '@portico/domain/visits';
import {createQrToken} from '../../server/src/features/visits/qrPayload.js';
import {startApproval} from './approvalFlow.js';
import {filterRecords} from './records.js';
import {findGovId, updateVisit} from './visitRecords.js';

function openIdReview(fake, {visitorId, orgId, organisationName}) {
  const govId = findGovId(fake, visitorId);
  if (govId?.status !== 'manual_review' || filterRecords(govId.reviews, {orgId}).length > 0) return;
  govId.reviews.push({orgId, organisationName, decision: null, comment: null});
}

export function requestApproval(fake, storedVisit, changes) {
  const newRound = {status: 'pending', level: 1, qrToken: createQrToken()};
  const visit = updateVisit(fake, storedVisit, {...changes, ...newRound});
  const {id, orgId, visitorId, hostId} = visit;
  startApproval(fake, {subject: 'visit', subjectId: id, orgId, requesterId: visitorId, hostId});
  openIdReview(fake, visit);
  return visit;
}

export function revokeApprovals(fake, visitorId) {
  for (const visit of filterRecords(fake.state.visits, {visitorId})) {
    const status = getVisitStatus(visit, fake.clock.now());
    if (status === 'checked_in') updateVisit(fake, visit, {qrToken: null});
    if (status === 'pending' || status === 'approved') requestApproval(fake, visit);
  }
}
