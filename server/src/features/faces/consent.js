import {assertCurrentConsentVersion, FACE_CONSENT_VERSION} from '@portico/domain/face';
import {assertFound} from '../../platform/database/assertFound.js';
import {notifyAdmins} from '../notifications/service.js';
import {lockPerson} from '../people/queries.js';
import {removeEnrolledFace} from './enrolledFace.js';
import {publishFaceChange, readFaceState} from './faceState.js';
import {buildConsentRefusalNotification} from './notifications.js';
import {insertConsent} from './queries/faceState.js';

const REFUSED_STATUSES = ['declined', 'withdrawn'];

async function lockConsent({actor}, db) {
  const person = assertFound(await lockPerson(db, actor.id), 'person');
  const {consentStatus} = await readFaceState(db, {personId: person.id, orgId: person.orgId});
  return {person, consentStatus};
}

async function recordDecision(context, db, {id: personId, orgId}, decision) {
  const decidedAt = context.clock.now();
  await insertConsent(db, {personId, decision, version: FACE_CONSENT_VERSION, decidedAt});
  publishFaceChange(context, db, {personId, orgId});
}

export function grantConsent(context, version) {
  assertCurrentConsentVersion(version);
  return context.transact(async db => {
    const {person, consentStatus} = await lockConsent(context, db);
    if (consentStatus !== 'granted') await recordDecision(context, db, person, 'granted');
  });
}

/** Declines consent or, if it was granted, withdraws it and deletes the template. */
export function refuseConsent(context) {
  return context.transact(async db => {
    const {person, consentStatus} = await lockConsent(context, db);
    if (REFUSED_STATUSES.includes(consentStatus)) return;

    await recordDecision(context, db, person, consentStatus === 'none' ? 'declined' : 'withdrawn');
    await removeEnrolledFace(context, db, person);
    if (person.orgId && person.active) {
      await notifyAdmins(context, db, person.orgId, buildConsentRefusalNotification(person));
    }
  });
}
