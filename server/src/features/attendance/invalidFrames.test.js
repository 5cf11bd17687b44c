import sharp from 'sharp';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {createFaceFrames} from '../../../../test/faces/createFaceFrames.js';
import {createEmployee, createOrganisation} from '../../../../test/factories/accounts.js';
import {
  getAttendanceDay,
  markAttendance,
  markAttendanceAt,
} from '../../../../test/factories/attendance.js';
import {enrolFace} from '../../../../test/factories/face.js';
import {getErrorOutcome} from '../../../../test/support/apiClient.js';
import {setUpTestServer} from '../../../../test/support/setUpTestServer.js';
import {createFaceEngine} from '../../face/index.js';

// The fixture engine decodes nothing, so these tests run the real one.
const faceEngine = await createFaceEngine({workerCount: 1});
const server = setUpTestServer({faceEngine});
let employee;

beforeAll(async () => {
  const person = await createEmployee(server, await createOrganisation(server), {
    deviceId: 'laptop',
  });
  employee = await enrolFace(person, {
    frames: await createFaceFrames('alice'),
    cameraType: 'webcam',
  });
});

afterAll(() => faceEngine.close());

function createBlankImage(side) {
  const create = {width: side, height: side, channels: 3, background: 'white'};
  return sharp({create}).png().toBuffer();
}

function listAttempts() {
  return server.database.queryRows(
    `SELECT id FROM face_attempts WHERE purpose = 'attendance' AND at = $1`,
    [server.clock.now()],
  );
}

test.each([
  ['truncated', 400, 'INVALID_IMAGE', frame => frame.subarray(0, frame.length / 2)],
  ['not an image', 400, 'INVALID_IMAGE', () => Buffer.from('name,email')],
  ['empty', 400, 'VALIDATION_FAILED', () => Buffer.alloc(0)],
  ['36 megapixels', 413, 'IMAGE_TOO_LARGE', () => createBlankImage(6000)],
  ['13 MB', 413, 'PAYLOAD_TOO_LARGE', () => Buffer.alloc(13 * 1024 * 1024, 1)],
])(
  'a frame that is %s returns %i %s and stores nothing',
  async (_kind, status, code, replaceFrame) => {
    const frames = await createFaceFrames('alice');

    const response = await markAttendance(employee, {
      frames: frames.with(2, await replaceFrame(frames[2])),
    });

    expect(getErrorOutcome(response)).toEqual([status, code]);
    expect((await getAttendanceDay(employee, '2027-03-01')).record).toBeNull();
    expect(await listAttempts()).toEqual([]);
  },
);

test('three intact frames of the enrolled face check in', async () => {
  const frames = await createFaceFrames('alice');

  const response = await markAttendanceAt(server, employee, '2027-03-02T09:00Z', {frames});

  expect(response.body).toMatchObject({punch: {type: 'in'}});
});
