import {randomUUID} from 'node:crypto';
import {CAPTURE_FRAME_COUNT} from '@portico/domain/face';
import {SILHOUETTE_JPEG} from '../../dev/standIns/silhouetteJpeg.js';
import {unwrapBody} from '../support/apiClient.js';
import {createEmployee, reloadPerson} from './accounts.js';

export {FACE_RESULTS} from '../../dev/standIns/fixtureFaceEngine.js';

/** Frames for the fixture engine. A random trailer makes each one new to the replay check. */
export function createFrames() {
  return Array.from({length: CAPTURE_FRAME_COUNT}, () =>
    Buffer.concat([SILHOUETTE_JPEG, Buffer.from(randomUUID())]),
  );
}

export function grantConsent(person) {
  return unwrapBody(person.api.post('/me/consent'));
}

/** Returns the response, whatever its status. */
export function submitEnrolment(person, fields, headers) {
  return person.api.postForm('/face/enrol', {frames: createFrames(), ...fields}, headers);
}

/** Consents, enrols and returns the reloaded person. */
export async function enrolFace(person, fields) {
  await grantConsent(person);
  await unwrapBody(submitEnrolment(person, fields));
  return reloadPerson(person);
}

export async function createConsentingEmployee(server, organisation, overrides) {
  const employee = await createEmployee(server, organisation, overrides);
  await grantConsent(employee);
  return employee;
}

export async function createEnrolledEmployee(server, organisation, overrides) {
  return enrolFace(await createEmployee(server, organisation, overrides));
}

/** Enrols one face for two employees, which holds the second enrolment. */
export async function createDuplicateEnrolment(server, organisation) {
  server.faceEngine.setResult({faceName: randomUUID()});
  const original = await createEnrolledEmployee(server, organisation, {name: 'Arjun Rao'});
  const duplicate = await createEnrolledEmployee(server, organisation, {name: 'Kiran Rao'});
  server.faceEngine.reset();
  return {original, duplicate};
}
