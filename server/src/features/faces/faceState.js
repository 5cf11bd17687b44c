import {getConsentStatus, getFaceStatus, MAX_DAILY_ENROLMENT_TRIES} from '@portico/domain/face';
import {addDays, getLocalDate, getStartOfDate} from '../../platform/time.js';
import {findOrganisation} from '../organisations/queries.js';
import {countEnrolmentTries} from './queries/attempts.js';
import {selectFaceState, updateFaceStatus} from './queries/faceState.js';

export async function readFaceState(db, {personId, orgId}) {
  const row = await selectFaceState(db, {personId, orgId});
  return {...row, consentStatus: getConsentStatus(row)};
}

/** The face state with the day's enrolment allowance. A visitor's day is the UTC date. */
export async function readEnrolmentState({clock}, db, {id: personId, orgId}) {
  const timeZone = orgId ? (await findOrganisation(db, orgId)).timeZone : 'UTC';
  const today = getLocalDate(clock.now(), timeZone);
  const tryCount = await countEnrolmentTries(db, personId, getStartOfDate(today, timeZone));
  return {
    ...(await readFaceState(db, {personId, orgId})),
    remainingEnrolmentTries: Math.max(MAX_DAILY_ENROLMENT_TRIES - tryCount, 0),
    enrolmentRetryAt: getStartOfDate(addDays(today, 1), timeZone),
  };
}

export function publishFaceChange({realtime}, db, {personId, orgId}) {
  realtime.publishChange(db, {topics: ['Me', 'Attendance'], personIds: [personId]});
  realtime.publishChange(db, {topics: ['Security', 'Employees'], orgId});
}

/** Derives `faceStatus` from the enrolment and the lock, stores it and returns the person. */
export async function refreshFaceStatus(context, db, person) {
  const subject = {personId: person.id, orgId: person.orgId};
  const faceStatus = getFaceStatus(await readFaceState(db, subject));
  await updateFaceStatus(db, person.id, faceStatus);
  publishFaceChange(context, db, subject);
  return {...person, faceStatus};
}

/** The `face` field of `GET /me`. */
export async function describeFace(context, db, person) {
  const state = await readEnrolmentState(context, db, person);
  return {
    face: {
      consentStatus: state.consentStatus,
      enrolmentStatus: state.enrolmentStatus,
      needsReset: state.needsReset,
      isResetRequested: state.isResetRequested,
      remainingEnrolmentTries: state.remainingEnrolmentTries,
      enrolmentRetryAt: state.enrolmentRetryAt,
    },
  };
}
