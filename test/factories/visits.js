import {SILHOUETTE_JPEG} from '../../dev/standIns/silhouetteJpeg.js';
import {unwrapBody} from '../support/apiClient.js';
import {reloadPerson, signInAs} from './accounts.js';
import {approveRequest} from './approvals.js';
import {enrolFace} from './face.js';

/** The test clock starts 20 minutes before this, inside the entry window. */
export const VISIT_START = '2027-03-01T09:20:00Z';
export const VISIT_END = '2027-03-01T10:20:00Z';
export const VISITOR_PROFILE = {
  name: 'Daniel Okafor',
  phone: '+44 7700 900123',
  company: 'Brightline Ltd',
};

let idNumberCount = 0;

function createIdNumber() {
  idNumberCount += 1;
  return `L${String(idNumberCount).padStart(4, '0')}02C3`;
}

export function saveVisitorProfile(person, overrides) {
  return unwrapBody(person.api.put('/me/visitor-profile', {...VISITOR_PROFILE, ...overrides}));
}

/** Returns the response, whatever its status. */
export function sendGovId(visitor, overrides) {
  const form = {idType: 'passport', idNumber: createIdNumber(), images: [SILHOUETTE_JPEG]};
  return visitor.api.postForm('/me/gov-id', {...form, ...overrides});
}

/** `status`, `reason` and `expiryDate` are the result that the fake IdVerifier gives. */
export function submitGovId(server, visitor, options = {}) {
  const {status = 'verified', reason, expiryDate, ...form} = options;
  server.idVerifier.setResult({status, reason, expiryDate});
  return unwrapBody(sendGovId(visitor, form));
}

/** A signed-in visitor with an enrolled face and an ID. An `idStatus` of null leaves the ID out. */
export async function createVisitor(server, options = {}) {
  const {
    email,
    language,
    hasFace = true,
    idStatus = 'verified',
    idNumber = createIdNumber(),
    ...profile
  } = options;
  const visitor = await signInAs(server, email, {language});
  await saveVisitorProfile(visitor, profile);
  if (hasFace) await enrolFace(visitor);
  if (idStatus) await submitGovId(server, visitor, {status: idStatus, idNumber});
  return reloadPerson(visitor);
}

/** Returns the response, whatever its status. */
export function sendBooking(visitor, organisation, overrides) {
  return visitor.api.post('/visits', {
    hostId: organisation.admin.id,
    siteId: organisation.site.id,
    start: VISIT_START,
    end: VISIT_END,
    purpose: 'Contract review',
    ...overrides,
  });
}

export function bookVisit(visitor, organisation, overrides) {
  return unwrapBody(sendBooking(visitor, organisation, overrides));
}

export function getVisit(person, visitId) {
  return unwrapBody(person.api.get(`/visits/${visitId}`));
}

/** Returns the visit with its signed-in `visitor` and `host`. */
export async function createPendingVisit(server, organisation, options = {}) {
  const {visitor = await createVisitor(server), host = organisation.admin, ...booking} = options;
  const visit = await bookVisit(visitor, organisation, {hostId: host.id, ...booking});
  return {...visit, visitor, host};
}

/** The host approves, so the organisation must have its default visit chain. */
export async function createApprovedVisit(server, organisation, options) {
  const {id, visitor, host} = await createPendingVisit(server, organisation, options);
  await approveRequest(host, 'visit', id);
  return {...(await getVisit(visitor, id)), visitor, host};
}

/** Returns the response, whatever its status. */
export function sendReschedule(visitor, visit, overrides) {
  const times = {start: '2027-03-01T09:25:00Z', end: '2027-03-01T10:25:00Z'};
  return visitor.api.post(`/visits/${visit.id}/reschedule`, {...times, ...overrides});
}

export function rescheduleVisit(visitor, visit, overrides) {
  return unwrapBody(sendReschedule(visitor, visit, overrides));
}

export function cancelVisit(person, visit) {
  return unwrapBody(person.api.post(`/visits/${visit.id}/cancel`));
}

/** Returns the response, whatever its status. */
export function sendIdReview({admin}, {govId}, body = {decision: 'verified'}) {
  return admin.api.post(`/gov-ids/${govId.id}/review`, body);
}

export function blockVisitor({admin}, visitor, reason = 'Refused a bag search') {
  return unwrapBody(admin.api.post('/visitor-blocks', {visitorId: visitor.id, reason}));
}
