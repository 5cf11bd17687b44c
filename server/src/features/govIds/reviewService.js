import {ApiError} from '@portico/domain/errors';
import {assertFound} from '../../platform/database/assertFound.js';
import {runFeatureHooks} from '../../platform/featureHooks.js';
import {decryptToDataUrl} from '../../platform/images.js';
import {recordAuditEvent} from '../audit/service.js';
import {readPortrait} from '../faces/enrolledFace.js';
import {notifyAdmins, notifyPeople} from '../notifications/service.js';
import {findOrganisation} from '../organisations/queries.js';
import {lockPerson} from '../people/queries.js';
import {buildReviewActionEvent} from './auditEvents.js';
import {hashIdNumber} from './hashIdNumber.js';
import {
  buildNewScanNeededNotification,
  buildReviewDecidedNotification,
  buildReviewOpenedNotification,
} from './notifications.js';
import {deleteScansWithoutOpenReview, findGovId, listScans} from './queries.js';
import * as queries from './reviewQueries.js';

// With the mask known, unlimited comparisons would reveal the rest of the number.
export const NUMBER_COMPARISON_LIMIT = {name: 'id-comparison', count: 10, windowSeconds: 3600};

/** Opens the review of the visit's organisation, if the visitor's ID needs one. */
export async function openIdReview(context, db, visit) {
  const currentTime = context.clock.now();
  const govId = await findGovId(db, visit.visitorId, currentTime);
  if (govId?.status !== 'manual_review') return;
  if (!(await queries.insertReview(db, visit.orgId, govId.id, currentTime))) return;

  if (govId.hasScan)
    await notifyAdmins(context, db, visit.orgId, buildReviewOpenedNotification(visit));
  else await notifyPeople(context, db, [visit.visitorId], buildNewScanNeededNotification(visit));
  context.realtime.publishChange(db, {topics: ['Me'], personIds: [visit.visitorId]});
}

export function listOpenReviews({database, actor, clock}, query) {
  return queries.selectOpenReviewPage(database, actor.orgId, {...query, currentTime: clock.now()});
}

async function getOpenReview({actor, clock}, db, govIdId) {
  const review = await queries.findReview(db, actor.orgId, govIdId, clock.now());
  assertFound(review, 'ID review');
  if (review.decision) {
    throw new ApiError('ID_ALREADY_REVIEWED', `the review's decision is ${review.decision}`);
  }
  if (!review.hasScan) throw new ApiError('ID_SCAN_UNAVAILABLE', 'the scan has been deleted');
  return review;
}

/** Returns the scans with what they are compared to, and audits the view. */
export function viewReview(context, govIdId) {
  return context.transact(async db => {
    const review = await getOpenReview(context, db, govIdId);
    const {id, visitorName, visitorCompany, idType, numberMasked, reason, checks, extracted} =
      review;
    const scans = await listScans(db, govIdId);
    await recordAuditEvent(context, db, buildReviewActionEvent('scan_viewed', review));
    return {
      id,
      visitorName,
      visitorCompany,
      idType,
      numberMasked,
      reason,
      checks,
      extracted,
      portrait: await readPortrait(context, db, review.visitorId),
      scans: scans.map(scan => decryptToDataUrl(context.encryption, scan.image)),
    };
  });
}

export async function compareIdNumber(context, govIdId, {idNumber}) {
  await context.rateLimiter.consume(NUMBER_COMPARISON_LIMIT, `${context.actor.orgId}:${govIdId}`);
  return context.transact(async db => {
    const review = await getOpenReview(context, db, govIdId);
    await recordAuditEvent(context, db, buildReviewActionEvent('number_compared', review));
    return {isMatch: review.numberHash.equals(hashIdNumber(context.encryption, idNumber))};
  });
}

async function publishDecision(context, db, visitor, decision) {
  const {actor, realtime} = context;
  const organisation = await findOrganisation(db, actor.orgId);
  await notifyPeople(
    context,
    db,
    [visitor.id],
    buildReviewDecidedNotification(organisation, decision),
  );
  await runFeatureHooks(context, 'onGovIdReviewed', db, visitor);
  realtime.publishChange(db, {topics: ['Me'], personIds: [visitor.id]});
  realtime.publishChange(db, {topics: ['GovIds'], orgId: actor.orgId});
}

export function decideReview(context, govIdId, input) {
  const {actor, clock} = context;
  return context.transact(async db => {
    const {visitorId} = await getOpenReview(context, db, govIdId);
    const visitor = await lockPerson(db, visitorId);
    // Read again: another reviewer, or a change of identity, may have held the lock.
    const review = await getOpenReview(context, db, govIdId);

    const decision = {...input, reviewerId: actor.id, decidedAt: clock.now()};
    await queries.setReviewDecision(db, actor.orgId, govIdId, decision);
    await deleteScansWithoutOpenReview(db, govIdId);
    await recordAuditEvent(
      context,
      db,
      buildReviewActionEvent(input.decision, review, input.comment),
    );
    await publishDecision(context, db, visitor, input.decision);
    const {id, idType, numberMasked} = review;
    return {id, idType, numberMasked, status: input.decision};
  });
}
