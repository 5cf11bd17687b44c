import {ApiError} from '@portico/domain/errors';
import {MAX_PENDING_WEBCAM_REQUESTS} from '@portico/domain/face';
import {notifyAdmins} from '../notifications/service.js';
import {lockPerson} from '../people/queries.js';
import {publishFaceChange} from './faceState.js';
import {buildWebcamRequestNotification} from './notifications.js';
import {findActiveEnrolment} from './queries/enrolments.js';
import {countPendingWebcams, findWebcamStatus, insertWebcam} from './queries/webcams.js';

/** Returns enrolled, allowed, pending, refused or unknown. */
export async function readDeviceStatus(db, {personId, deviceId}, enrolment) {
  if (!deviceId || !enrolment) return 'unknown';
  if (deviceId === enrolment.deviceId) return 'enrolled';
  return (await findWebcamStatus(db, {personId, deviceId})) ?? 'unknown';
}

/** The engine's camera arguments. They come from stored facts, never from the request. */
export async function selectSessionCamera({database, actor}, personId, enrolment) {
  const status = await readDeviceStatus(database, {personId, deviceId: actor?.deviceId}, enrolment);
  if (status === 'enrolled') return {cameraType: enrolment.cameraType};
  if (status === 'allowed') return {cameraType: 'webcam', isCameraApproved: true};
  return {cameraType: 'phone'};
}

/** Asks the admins to allow the session's webcam. A device is asked about only once. */
export function requestWebcam(context, {label}) {
  const {id: personId, orgId, deviceId} = context.actor;
  if (!deviceId) throw new ApiError('CONFLICT', 'the session must have a deviceId');
  return context.transact(async db => {
    const person = await lockPerson(db, personId);
    const enrolment = await findActiveEnrolment(db, personId);
    if (!enrolment) throw new ApiError('FACE_NOT_ENROLLED', 'the person has no face template');
    const deviceStatus = await readDeviceStatus(db, {personId, deviceId}, enrolment);
    if (deviceStatus !== 'unknown') return {deviceStatus};
    if ((await countPendingWebcams(db, personId)) >= MAX_PENDING_WEBCAM_REQUESTS) {
      throw new ApiError(
        'WEBCAM_REQUEST_LIMIT_REACHED',
        `pending webcam count must be at most ${MAX_PENDING_WEBCAM_REQUESTS}`,
      );
    }

    await insertWebcam(db, {personId, orgId, deviceId, label, requestedAt: context.clock.now()});
    await notifyAdmins(context, db, orgId, buildWebcamRequestNotification(person));
    publishFaceChange(context, db, {personId, orgId});
    return {deviceStatus: 'pending'};
  });
}
