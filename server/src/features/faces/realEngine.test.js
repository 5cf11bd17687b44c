import {afterAll, beforeEach, expect, test} from 'vitest';
import {createFaceFrames} from '../../../../test/faces/createFaceFrames.js';
import {createOrganisation, reloadPerson} from '../../../../test/factories/accounts.js';
import {markAttendance} from '../../../../test/factories/attendance.js';
import {createConsentingEmployee, submitEnrolment} from '../../../../test/factories/face.js';
import {listSecurityItems} from '../../../../test/factories/security.js';
import {getErrorOutcome, unwrapBody} from '../../../../test/support/apiClient.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';
import {createFaceEngine} from '../../face/index.js';

const faceEngine = await createFaceEngine({workerCount: 1});
const server = setUpTestServer({faceEngine});
let organisation;
let employee;

async function enrolAlice(person) {
  const frames = await createFaceFrames('alice');
  await unwrapBody(submitEnrolment(person, {frames}));
  return frames;
}

beforeEach(async () => {
  organisation = await createOrganisation(server);
  employee = await createConsentingEmployee(server, organisation);
});

afterAll(() => faceEngine.close());

test('holds a second enrolment of one real face', async () => {
  await enrolAlice(await createConsentingEmployee(server, organisation));

  await enrolAlice(employee);

  expect((await reloadPerson(employee)).face.enrolmentStatus).toBe('held');
});

test.each([
  [
    'resubmitted_frames',
    async oldFrames => oldFrames.map(frame => Buffer.concat([frame, Buffer.of(0)])),
  ],
  ['identical_frames', async () => Array(3).fill((await createFaceFrames('alice'))[0])],
  [
    'different_people',
    async () => (await createFaceFrames('alice')).with(2, (await createFaceFrames('bob'))[0]),
  ],
])('records a spoof for %s', async (spoofReason, createCapture) => {
  const frames = await createCapture(await enrolAlice(employee));

  const response = await markAttendance(employee, {frames});

  expect(getErrorOutcome(response)).toEqual([422, 'SPOOF_DETECTED']);
  expect(await listSecurityItems(organisation, 'attempts')).toMatchObject([{spoofReason}]);
});

test('uses no try for a truncated frame', async () => {
  const frames = await createFaceFrames('alice');

  const response = await submitEnrolment(employee, {
    frames: frames.with(1, frames[1].subarray(0, 3000)),
  });

  expect(getErrorOutcome(response)).toEqual([400, 'INVALID_IMAGE']);
  expect((await reloadPerson(employee)).face.remainingEnrolmentTries).toBe(5);
});
