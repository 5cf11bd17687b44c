import {runFeatureHooks} from '../../platform/featureHooks.js';
import {decryptToDataUrl} from '../../platform/images.js';
import {refreshFaceStatus} from './faceState.js';
import {clearAttemptCounts} from './queries/attempts.js';
import {deleteEnrolment, findActiveEnrolment, findEncryptedPortrait} from './queries/enrolments.js';
import {deleteFaceLock, deleteResetRequirement} from './queries/faceState.js';
import {deleteWebcams} from './queries/webcams.js';

/** The decrypted template, or null. */
export async function readFaceTemplate({encryption}, db, personId) {
  const enrolment = await findActiveEnrolment(db, personId);
  return enrolment && encryption.decrypt(enrolment.template);
}

/** The enrolment portrait as a data URL, or null. */
export async function readPortrait({encryption}, db, personId) {
  return decryptToDataUrl(encryption, await findEncryptedPortrait(db, personId));
}

/** Deletes the template and the portrait. A lock and the need for a reset remain. */
export async function removeEnrolledFace(context, db, person) {
  const wasEnrolled = await deleteEnrolment(db, person.id);
  await deleteWebcams(db, person.id);
  const updatedPerson = await refreshFaceStatus(context, db, person);
  if (wasEnrolled) await runFeatureHooks(context, 'onFaceChanged', db, updatedPerson);
}

/** Returns an employee to the state before their first enrolment. Consent is unchanged. */
export async function resetEmployeeFace(context, db, employee) {
  const subject = {personId: employee.id, orgId: employee.orgId};
  await deleteFaceLock(db, subject);
  await clearAttemptCounts(db, subject);
  await deleteResetRequirement(db, employee.id);
  await removeEnrolledFace(context, db, employee);
}
