import {
  assertCurrentConsentVersion,
  consentSchema,
  createAttemptError,
  enrolmentSchema,
  findEnrolmentRefusal,
  MAX_DAILY_ENROLMENT_TRIES,
} from '@portico/domain/face';
import {validateInput} from '@portico/domain/validation';
import moment from 'moment';
import {
  assertFrameCount,
  getFaceProfile,
  readFaceState,
  readPortrait,
  recordAttempt,
  refreshFaceStatus,
} from './faceChecks.js';
import {filterRecords} from './records.js';

function describeFace(fake, {id: personId}) {
  const {consentStatus, enrolmentStatus, needsReset, isResetRequested} = getFaceProfile(
    fake,
    personId,
  );
  const today = moment.utc(fake.clock.now()).startOf('day');
  const tries = filterRecords(fake.state.faceAttempts, {personId, purpose: 'enrol'}).filter(
    attempt => today.isSameOrBefore(attempt.at),
  );
  return {
    consentStatus,
    enrolmentStatus,
    needsReset,
    isResetRequested,
    remainingEnrolmentTries: MAX_DAILY_ENROLMENT_TRIES - tries.length,
    enrolmentRetryAt: today.add(1, 'day').toDate(),
  };
}

function changeEnrolment(fake, person, changes) {
  Object.assign(getFaceProfile(fake, person.id), changes);
  refreshFaceStatus(fake, person);
  fake.hooks.onFaceChanged.forEach(hook => hook(person));
}

function setConsentStatus(fake, person, consentStatus) {
  Object.assign(getFaceProfile(fake, person.id), {
    consentStatus,
    consentDecidedAt: fake.clock.now(),
  });
}

function refuseConsent(fake, person) {
  const {consentStatus, enrolment} = getFaceProfile(fake, person.id);
  if (consentStatus === 'none') setConsentStatus(fake, person, 'declined');
  if (consentStatus === 'granted') setConsentStatus(fake, person, 'withdrawn');
  if (enrolment) changeEnrolment(fake, person, {enrolment: null, enrolmentStatus: 'none'});
}

function listEmployeeProfiles(fake, orgId) {
  const employees = filterRecords(fake.state.people, {kind: 'employee', orgId});
  return employees.map(employee => getFaceProfile(fake, employee.id));
}

async function enrolFace(fake, {actor, deviceId, body}) {
  const subject = {personId: actor.id, orgId: actor.orgId};
  assertFrameCount(body.frames);
  const {cameraType} = validateInput(enrolmentSchema, body);
  const face = describeFace(fake, actor);
  const refusal = findEnrolmentRefusal({...readFaceState(fake, subject), ...face});
  if (refusal) throw refusal;

  const assessment = await fake.faceEngine.enrolFace({frames: body.frames, cameraType});
  const attempt = recordAttempt(fake, {...subject, purpose: 'enrol'}, assessment);
  const error = createAttemptError(attempt, face.remainingEnrolmentTries - 1);
  if (error) throw error;

  const {template, portrait} = assessment;
  const isDuplicate = listEmployeeProfiles(fake, actor.orgId).some(({enrolment}) =>
    enrolment?.template.equals(template),
  );
  changeEnrolment(fake, actor, {
    enrolment: {template, portrait, deviceId, enrolledAt: fake.clock.now()},
    enrolmentStatus: isDuplicate ? 'held' : 'enrolled',
    needsReset: actor.kind === 'employee' && !isDuplicate,
  });
  return {faceStatus: actor.faceStatus, face: describeFace(fake, actor)};
}

export function registerFaceRoutes(fake) {
  Object.assign(fake.state, {
    faceProfiles: {},
    faceAttempts: [],
    faceLocks: [],
    frameHashes: new Set(),
  });
  fake.hooks.onFaceChanged = [];
  fake.hooks.describePerson.push(person => ({face: describeFace(fake, person)}));

  fake.addRoute('POST /me/consent', 'account', ({actor, body}) => {
    const {decision, version} = validateInput(consentSchema, body);
    if (decision === 'declined') return refuseConsent(fake, actor);
    assertCurrentConsentVersion(version);
    return setConsentStatus(fake, actor, 'granted');
  });

  fake.addRoute('DELETE /me/consent', 'account', ({actor}) => refuseConsent(fake, actor));

  fake.addRoute('GET /me/face', 'account', ({actor, deviceId}) => {
    const {consentDecidedAt, enrolment} = getFaceProfile(fake, actor.id);
    return {
      consentDecidedAt,
      enrolledAt: enrolment?.enrolledAt ?? null,
      portrait: readPortrait(fake, actor.id),
      deviceStatus: deviceId && deviceId === enrolment?.deviceId ? 'enrolled' : 'unknown',
    };
  });

  fake.addRoute('POST /face/enrol', 'account', request => enrolFace(fake, request));

  fake.addRoute('POST /face/reset-request', 'employee', ({actor}) => {
    getFaceProfile(fake, actor.id).isResetRequested = true;
  });

  fake.addRoute('GET /security/summary', 'admin', ({actor: {orgId}}) => {
    const profiles = listEmployeeProfiles(fake, orgId);
    return {
      lockCount: filterRecords(fake.state.faceLocks, {orgId}).length,
      duplicateCount: filterRecords(profiles, {enrolmentStatus: 'held'}).length,
      resetRequestCount: filterRecords(profiles, {isResetRequested: true}).length,
      // The fake server has no webcam requests and no ID reviews.
      webcamCount: 0,
      idReviewCount: 0,
    };
  });
}
