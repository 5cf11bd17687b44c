import {MAX_PENDING_WEBCAM_REQUESTS} from '@portico/domain/face';
import {afterEach, beforeEach, expect, test, vi} from 'vitest';
import {createEmployee, createOrganisation, signInAs} from '../../../../test/factories/accounts.js';
import {markAttendance} from '../../../../test/factories/attendance.js';
import {enrolFace} from '../../../../test/factories/face.js';
import {
  decideFirstItem,
  listSecurityItems,
  requestWebcam,
} from '../../../../test/factories/security.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';

const STRICT_CAMERA = {cameraType: 'phone'};

const server = setUpTestServer();
let organisation;
let employee;

/** Marks attendance and returns the camera arguments that the engine received. */
async function readAppliedCamera(session, fields) {
  const verifyFace = vi.spyOn(server.faceEngine, 'verifyFace');
  await markAttendance(session, fields);
  const [{cameraType, isCameraApproved}] = verifyFace.mock.lastCall;
  return {cameraType, isCameraApproved};
}

beforeEach(async () => {
  organisation = await createOrganisation(server);
  employee = await createEmployee(server, organisation, {deviceId: 'first-laptop'});
  await enrolFace(employee, {cameraType: 'webcam'});
});

afterEach(() => vi.restoreAllMocks());

test('applies the declared cameraType on the enrolled device', async () => {
  expect(await readAppliedCamera(employee)).toEqual({cameraType: 'webcam'});
});

test('is strict on another device, whatever its request declares', async () => {
  const session = await signInAs(server, employee.email, {deviceId: 'second-laptop'});

  expect(await readAppliedCamera(session, {cameraType: 'webcam'})).toEqual(STRICT_CAMERA);
});

test('is strict when a webcam was declared without a deviceId', async () => {
  const colleague = await enrolFace(await createEmployee(server, organisation), {
    cameraType: 'webcam',
  });

  expect(await readAppliedCamera(colleague)).toEqual(STRICT_CAMERA);
});

test('is strict while a request is pending', async () => {
  expect(await readAppliedCamera(await requestWebcam(server, employee))).toEqual(STRICT_CAMERA);
});

test('treats an allowed webcam as approved', async () => {
  const session = await requestWebcam(server, employee);

  await decideFirstItem(organisation, 'webcams', 'allowed');

  expect(await readAppliedCamera(session)).toEqual({cameraType: 'webcam', isCameraApproved: true});
});

test('is strict again after an admin reverses the decision', async () => {
  const session = await requestWebcam(server, employee);
  await decideFirstItem(organisation, 'webcams', 'allowed');
  const [{id}] = await listSecurityItems(organisation, 'webcams', {status: 'allowed'});

  await organisation.admin.api.post(`/security/webcams/${id}/decision`, {decision: 'refused'});

  expect(await readAppliedCamera(session)).toEqual(STRICT_CAMERA);
});

test('does not reopen a refused request', async () => {
  const session = await requestWebcam(server, employee);
  await decideFirstItem(organisation, 'webcams', 'refused');

  const response = await session.api.post('/face/webcam-request');

  expect(response.body).toEqual({deviceStatus: 'refused'});
});

test('limits the pending requests of one employee', async () => {
  for (let index = 0; index < MAX_PENDING_WEBCAM_REQUESTS; index++) {
    await requestWebcam(server, employee, `laptop-${index}`);
  }

  await expect(requestWebcam(server, employee)).rejects.toThrow('WEBCAM_REQUEST_LIMIT_REACHED');
});
