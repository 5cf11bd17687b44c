import {MAX_FAILED_FACE_ATTEMPTS} from '@portico/domain/face';
import {unwrapBody} from '../support/apiClient.js';
import {signInAs} from './accounts.js';
import {markAttendance} from './attendance.js';
import {FACE_RESULTS} from './face.js';

/** Marks attendance `count` times with a failing result and returns the last response. */
export async function failFaceChecks(server, employee, count, result = FACE_RESULTS.mismatch) {
  server.faceEngine.setResult(result);
  let response;
  for (let index = 0; index < count; index++) response = await markAttendance(employee);
  server.faceEngine.reset();
  return response;
}

export function lockFace(server, employee) {
  return failFaceChecks(server, employee, MAX_FAILED_FACE_ATTEMPTS);
}

/** Signs the employee in on another device and asks for its webcam. Returns that session. */
export async function requestWebcam(server, employee, deviceId = 'second-laptop') {
  const session = await signInAs(server, employee.email, {deviceId});
  await unwrapBody(session.api.post('/face/webcam-request', {label: 'HD Pro Webcam C920'}));
  return session;
}

/** `listName` is attempts, locks, duplicates, webcams or reset-requests. */
export async function listSecurityItems({admin}, listName, query) {
  return (await unwrapBody(admin.api.get(`/security/${listName}`, query))).items;
}

/** Decides the first duplicate or pending webcam. Returns the response, whatever its status. */
export async function decideFirstItem(organisation, listName, decision) {
  const [{id}] = await listSecurityItems(organisation, listName);
  return organisation.admin.api.post(`/security/${listName}/${id}/decision`, {decision});
}
