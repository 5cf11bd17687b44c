import {isAdmin} from '@portico/domain/accounts';
import {getIdCheck} from '@portico/domain/govIds';
import {SOCKET_EVENTS} from '@portico/domain/realtime';
import {describeVisit as describeVisitRow} from '../../server/src/features/visits/describeVisit.js';
import {parseQrPayload as parseSignedPayload} from '../../server/src/features/visits/qrPayload.js';
import {createEncryption} from '../../server/src/platform/encryption.js';
import {getLocalDate} from '../../server/src/platform/time.js';
import {getApprovalProgress} from './approvalFlow.js';
import {readPortrait} from './faceChecks.js';
import {filterRecords, getRecord} from './records.js';

const encryption = createEncryption('the secret of the fake server');

export function parseQrPayload(qrPayload) {
  return parseSignedPayload(encryption, qrPayload);
}

export function findGovId({state}, personId) {
  return state.govIdsByPersonId.get(personId) ?? null;
}

export function findVisit({state}, visitId) {
  const [visit] = filterRecords(state.visits, {id: visitId});
  if (!visit) return null;
  const organisation = getRecord(state.organisations, {id: visit.orgId});
  const visitor = getRecord(state.people, {id: visit.visitorId});
  const site = getRecord(state.sites, {id: visit.siteId});
  return {
    ...visit,
    organisationName: organisation.name,
    organisationCode: organisation.code,
    visitorName: visitor.name,
    visitorCompany: visitor.company,
    hostName: getRecord(state.people, {id: visit.hostId}).name,
    siteName: site.name,
    timeZone: site.timeZone,
  };
}

export function updateVisit(fake, {id}, changes) {
  const visit = Object.assign(getRecord(fake.state.visits, {id}), changes);
  for (const personId of [visit.visitorId, visit.hostId]) {
    fake.emitToPerson(personId, SOCKET_EVENTS.dataChanged, ['Visits']);
  }
  return findVisit(fake, id);
}

export function checkInVisit(fake, visit) {
  const checkedInAt = visit.checkedInAt ?? fake.clock.now();
  return updateVisit(fake, visit, {status: 'checked_in', checkedInAt, checkedOutAt: null});
}

function findBlockOfVisitor(fake, orgId, visitorId) {
  const idNumber = findGovId(fake, visitorId)?.idNumber;
  return filterRecords(fake.state.visitorBlocks, {orgId}).find(
    block => block.visitorId === visitorId || (idNumber && block.idNumber === idNumber),
  );
}

export function isVisitorBlocked(fake, orgId, visitorId) {
  return findBlockOfVisitor(fake, orgId, visitorId) !== undefined;
}

export function checkVisitorId(fake, {orgId, visitorId, start, timeZone}) {
  const govId = findGovId(fake, visitorId);
  const [review] = filterRecords(govId?.reviews ?? [], {orgId});
  return {
    ...getIdCheck(govId, review, getLocalDate(start, timeZone)),
    govIdId: govId?.id ?? null,
    idType: govId?.idType ?? null,
    numberMasked: govId?.numberMasked ?? null,
  };
}

export function describeVisit({clock}, actor, visit) {
  return describeVisitRow({actor, clock, encryption}, visit);
}

export function describeVisitForStaff(fake, actor, visit) {
  const block = findBlockOfVisitor(fake, visit.orgId, visit.visitorId);
  const portrait = readPortrait(fake, visit.visitorId);
  return {
    ...describeVisit(fake, actor, visit),
    visitorPhone: getRecord(fake.state.people, {id: visit.visitorId}).phone,
    portrait,
    isFaceEnrolled: portrait !== null,
    idCheck: checkVisitorId(fake, visit),
    isBlocked: block !== undefined,
    block: block && isAdmin(actor) ? {id: block.id, reason: block.reason} : null,
  };
}

export function describeVisitDetail(fake, actor, visit) {
  const progress = getApprovalProgress(fake, actor, {subject: 'visit', subjectId: visit.id});
  if (actor.id !== visit.visitorId) return {...describeVisitForStaff(fake, actor, visit), progress};
  return {
    ...describeVisit(fake, actor, visit),
    idCheck: checkVisitorId(fake, visit),
    isEntryAvailable: !isVisitorBlocked(fake, visit.orgId, visit.visitorId),
    progress,
  };
}
