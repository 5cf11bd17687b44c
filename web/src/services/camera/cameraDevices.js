import {ClientError} from '@portico/client/api';

const ERROR_CODES = {
  NotAllowedError: 'CAMERA_DENIED',
  SecurityError: 'CAMERA_DENIED',
  NotFoundError: 'CAMERA_MISSING',
  OverconstrainedError: 'CAMERA_MISSING',
  NotReadableError: 'CAMERA_BUSY',
  // Firefox's name for a camera that another program holds.
  AbortError: 'CAMERA_BUSY',
};
const DEFAULT_VIDEO_SIZE = {width: {ideal: 640}, height: {ideal: 480}};
const PREFERRED_CAMERA_KEY = 'portico.faceCameraId';

/** Rejects with a CAMERA_* ClientError. An unplugged `deviceId` falls back to any camera. */
export async function openCamera({facingMode, deviceId, videoSize = DEFAULT_VIDEO_SIZE}) {
  // Browsers define mediaDevices only in a secure context.
  if (!navigator.mediaDevices) throw new ClientError('CAMERA_INSECURE');
  const selection = deviceId ? {deviceId: {exact: deviceId}} : {facingMode};
  try {
    return await navigator.mediaDevices.getUserMedia({video: {...videoSize, ...selection}});
  } catch (error) {
    const code = ERROR_CODES[error.name] ?? 'CAMERA_FAILED';
    if (deviceId && code === 'CAMERA_MISSING') return openCamera({facingMode, videoSize});
    throw new ClientError(code);
  }
}

/** Empty until the person has allowed the camera. */
export async function listCameras() {
  const devices = (await navigator.mediaDevices?.enumerateDevices()) ?? [];
  return devices.filter(device => device.kind === 'videoinput' && device.deviceId);
}

export function readPreferredCameraId() {
  return localStorage.getItem(PREFERRED_CAMERA_KEY);
}

export function writePreferredCameraId(deviceId) {
  localStorage.setItem(PREFERRED_CAMERA_KEY, deviceId);
}

export async function getPreferredCameraLabel() {
  const cameras = await listCameras();
  return (cameras.find(camera => camera.deviceId === readPreferredCameraId()) ?? cameras[0])?.label;
}

/** A phone's or tablet's browser uses a phone camera; any other uses a webcam. */
export function detectCameraType() {
  return window.matchMedia('(pointer: coarse)').matches ? 'phone' : 'webcam';
}
