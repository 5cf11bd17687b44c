import {
  getIdCheck,
  govIdSchema,
  idNumberComparisonSchema,
  idReviewSchema,
  maskIdNumber,
  normaliseIdNumber,
} from '@portico/domain/govIds';
import {validateInput} from '@portico/domain/validation';
import {SILHOUETTE_JPEG} from '../../dev/standIns/silhouetteJpeg.js';
import {getLocalDate} from '../../server/src/platform/time.js';
import {readPortrait} from './faceChecks.js';
import {buildSinglePage, filterRecords, getRecord} from './records.js';
import {findGovId} from './visitRecords.js';
import {revokeApprovals} from './visitTransitions.js';

const SCAN_DATA_URL = `data:image/jpeg;base64,${SILHOUETTE_JPEG.toString('base64')}`;

function describeOwnGovId(fake, personId) {
  const govId = findGovId(fake, personId);
  if (!govId) return null;
  const {visitorId, idNumber, checks, scanCount, ...ownFields} = govId;
  const today = getLocalDate(fake.clock.now(), 'UTC');
  return {...ownFields, checkStatus: getIdCheck(govId, null, today).status};
}

export function requireNewIdCheck(fake, person, reason) {
  const govId = findGovId(fake, person.id);
  if (!['verified', 'manual_review'].includes(govId?.status)) return;
  Object.assign(govId, {status: 'pending', reason, hasScan: false, reviews: []});
  revokeApprovals(fake, person.id);
}

function listGovIdsToReview({state}, orgId) {
  return [...state.govIdsByPersonId.values()].filter(
    govId => govId.hasScan && filterRecords(govId.reviews, {orgId, decision: null}).length > 0,
  );
}

function describeReview({state}, {id, visitorId, idType, numberMasked, reason}) {
  const {name, company} = getRecord(state.people, {id: visitorId});
  return {id, idType, numberMasked, reason, visitorName: name, visitorCompany: company};
}

export function registerGovIdRoutes(fake) {
  fake.state.govIdsByPersonId = new Map();
  fake.hooks.describePerson.push(person => ({govId: describeOwnGovId(fake, person.id)}));
  fake.hooks.onFaceChanged.push(person => requireNewIdCheck(fake, person, 'face_changed'));
  const getGovIdToReview = ({actor, params}) =>
    getRecord(listGovIdsToReview(fake, actor.orgId), {id: params.id});

  fake.addRoute('POST /me/gov-id', 'visitor', async ({actor, body}) => {
    const {idType, idNumber} = validateInput(govIdSchema, body);
    const result = await fake.idVerifier.verifyId({idType, idNumber});
    fake.state.govIdsByPersonId.set(actor.id, {
      ...result,
      id: fake.createId(),
      visitorId: actor.id,
      idType,
      idNumber: normaliseIdNumber(idNumber),
      numberMasked: maskIdNumber(idNumber),
      hasScan: result.status === 'manual_review',
      scanCount: body.images.length,
      submittedAt: fake.clock.now(),
      reviews: [],
    });
    revokeApprovals(fake, actor.id);
    return describeOwnGovId(fake, actor.id);
  });

  fake.addRoute('GET /gov-id-reviews', 'admin', ({actor}) =>
    buildSinglePage(
      listGovIdsToReview(fake, actor.orgId).map(govId => ({
        ...describeReview(fake, govId),
        visitorId: govId.visitorId,
        openedAt: govId.submittedAt,
      })),
    ),
  );

  fake.addRoute('GET /gov-ids/:id/review', 'admin', request => {
    const govId = getGovIdToReview(request);
    return {
      ...describeReview(fake, govId),
      checks: govId.checks,
      extracted: govId.extracted,
      portrait: readPortrait(fake, govId.visitorId),
      scans: Array(govId.scanCount).fill(SCAN_DATA_URL),
    };
  });

  fake.addRoute('POST /gov-ids/:id/compare-number', 'admin', request => {
    const {idNumber} = validateInput(idNumberComparisonSchema, request.body);
    return {isMatch: normaliseIdNumber(idNumber) === getGovIdToReview(request).idNumber};
  });

  fake.addRoute('POST /gov-ids/:id/review', 'admin', request => {
    const {decision, comment = null} = validateInput(idReviewSchema, request.body);
    const govId = getGovIdToReview(request);
    Object.assign(getRecord(govId.reviews, {orgId: request.actor.orgId}), {decision, comment});
    govId.hasScan = govId.reviews.some(review => review.decision === null);
    return {id: govId.id, idType: govId.idType, numberMasked: govId.numberMasked, status: decision};
  });
}
