import sharp from 'sharp';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {createFaceFrames, FRAME_HEIGHT, FRAME_WIDTH} from '../../../test/faces/createFaceFrames.js';
import {
  computeMatchScore,
  createFaceEngine,
  FACE_MODEL_ID,
  MATCH_THRESHOLD,
  readTemplateModelId,
} from './index.js';

let faceEngine;
let aliceFrames;
let bobFrames;
let enrolment;

beforeAll(async () => {
  faceEngine = await createFaceEngine({workerCount: 1});
  aliceFrames = await createFaceFrames('alice');
  bobFrames = await createFaceFrames('bob');
  enrolment = await faceEngine.enrolFace({frames: aliceFrames});
});

afterAll(() => faceEngine.close());

function verifyAsAlice(frames, camera) {
  return faceEngine.verifyFace({frames, template: enrolment.template, ...camera});
}

function editAliceFrames(editImage) {
  return Promise.all(
    aliceFrames.map(frame => editImage(sharp(frame).jpeg({quality: 95})).toBuffer()),
  );
}

/** Puts alice in the middle of a wider frame and bob, `bobHeight` pixels high, at its left edge. */
async function createGroupFrames(bobHeight) {
  const bob = await sharp(bobFrames[0]).resize({height: bobHeight}).toBuffer();
  return editAliceFrames(image =>
    image
      .extend({left: 600, right: 600, top: 150, bottom: 150, extendWith: 'copy'})
      .composite([{input: bob, left: 0, top: 0}]),
  );
}

function createMoireOverlay() {
  const pixels = Uint8Array.from({length: FRAME_WIDTH * FRAME_HEIGHT}, (_value, index) => {
    const phase = 0.19 * (index % FRAME_WIDTH) + 0.03 * Math.floor(index / FRAME_WIDTH);
    return 250 + 5 * Math.sin(2 * Math.PI * phase);
  });
  const raw = {width: FRAME_WIDTH, height: FRAME_HEIGHT, channels: 1};
  return {input: Buffer.from(pixels), raw, blend: 'multiply'};
}

describe('enrolFace', () => {
  test('returns a template that names its model', () => {
    expect(readTemplateModelId(enrolment.template)).toBe(FACE_MODEL_ID);
  });

  test('returns a square JPEG portrait', async () => {
    expect(await sharp(enrolment.portrait).metadata()).toMatchObject({
      format: 'jpeg',
      width: 320,
      height: 320,
    });
  });

  test('returns a portrait of the enrolled person', async () => {
    const embedding = await faceEngine.extractEmbedding(enrolment.portrait);

    expect(computeMatchScore(embedding, enrolment.template)).toBeGreaterThan(0.9);
  });

  test('accepts a single frame', async () => {
    expect(await faceEngine.enrolFace({frames: [bobFrames[0]]})).toMatchObject({liveness: 'live'});
  });

  test('returns no template or portrait for a refused capture', async () => {
    const result = await faceEngine.enrolFace({frames: await createFaceFrames('profile')});

    expect(result).toMatchObject({qualityIssue: 'turned_away', template: null, portrait: null});
  });

  test.each([0, 4])('rejects %i frames', async frameCount => {
    const frames = Array(frameCount).fill(aliceFrames[0]);

    await expect(faceEngine.enrolFace({frames})).rejects.toThrow('frames must hold 1 to 3 images');
  });

  test('rejects an unknown cameraType', async () => {
    await expect(faceEngine.enrolFace({frames: aliceFrames, cameraType: 'cctv'})).rejects.toThrow(
      'received cctv',
    );
  });
});

describe('verifyFace', () => {
  test('matches another photo of the enrolled person', async () => {
    const {matchScore} = await verifyAsAlice(await createFaceFrames('aliceAgain'));

    expect(matchScore).toBeGreaterThanOrEqual(MATCH_THRESHOLD);
  });

  test.each(['bob', 'carol'])('does not match %s', async faceName => {
    const {matchScore} = await verifyAsAlice(await createFaceFrames(faceName));

    expect(matchScore).toBeLessThan(MATCH_THRESHOLD);
  });

  test('scores a phone enrolment more leniently on a webcam once an admin approves it', async () => {
    const declared = await verifyAsAlice(aliceFrames, {cameraType: 'webcam'});
    const approved = await verifyAsAlice(aliceFrames, {
      cameraType: 'webcam',
      isCameraApproved: true,
    });

    expect(approved.livenessScore).toBeGreaterThan(declared.livenessScore);
  });

  test('calls frames with screen moire a spoof', async () => {
    const frames = await editAliceFrames(image => image.composite([createMoireOverlay()]));

    expect(await verifyAsAlice(frames)).toMatchObject({
      liveness: 'spoof',
      spoofReason: 'presentation_attack',
    });
  });

  test('calls three copies of one image a spoof', async () => {
    const result = await verifyAsAlice(Array(3).fill(aliceFrames[0]));

    expect(result).toMatchObject({liveness: 'spoof', spoofReason: 'identical_frames'});
  });

  test.each([0, 1, 2])('calls a capture with another person in frame %i a spoof', async index => {
    const result = await verifyAsAlice(aliceFrames.with(index, bobFrames[0]));

    expect(result).toMatchObject({liveness: 'spoof', spoofReason: 'different_people'});
  });

  test('rejects with INVALID_IMAGE when one frame is truncated', async () => {
    const frames = aliceFrames.with(2, aliceFrames[2].subarray(0, 5000));

    await expect(verifyAsAlice(frames)).rejects.toMatchObject({
      name: 'ApiError',
      code: 'INVALID_IMAGE',
    });
  });

  test.each([
    ['EXIF-rotated', image => image.rotate(270).withMetadata({orientation: 6})],
    ['12-megapixel', image => image.resize(3000, 4000)],
    ['WebP', image => image.webp({quality: 95})],
  ])('passes %s frames like plain ones', async (_name, editImage) => {
    const result = await verifyAsAlice(await editAliceFrames(editImage));

    expect(result).toMatchObject({liveness: 'live', matchScore: expect.closeTo(1, 1)});
  });

  test.each([
    ['PNG', image => image.png()],
    ['mirrored', image => image.flop().png()],
  ])('gives %s frames exactly the livenessScore of plain ones', async (_name, editImage) => {
    const {livenessScore} = await verifyAsAlice(await editAliceFrames(editImage));

    expect(livenessScore).toBe(enrolment.livenessScore);
  });
});

describe('quality gate', () => {
  test.each([
    ['no_face', image => image.linear(0, 128)],
    ['too_far', image => image.resize(96).extend({left: 192, right: 192, top: 256, bottom: 256})],
    ['too_near', image => image.extract({left: 100, top: 160, width: 280, height: 310})],
    ['off_centre', image => image.extend({left: 1000})],
    ['too_dark', image => image.linear(0.1, 0)],
    ['too_bright', image => image.linear(3, 60)],
    ['blurred', image => image.blur(8)],
  ])('reports %s', async (qualityIssue, editImage) => {
    const result = await verifyAsAlice(await editAliceFrames(editImage));

    expect(result).toMatchObject({liveness: 'poor_quality', qualityIssue});
  });

  test('reports several_faces for a second face of similar size', async () => {
    const {qualityIssue} = await verifyAsAlice(await createGroupFrames(FRAME_HEIGHT));

    expect(qualityIssue).toBe('several_faces');
  });

  test('ignores a small face in the background', async () => {
    const frames = await createGroupFrames(FRAME_HEIGHT / 2);

    const {liveness} = await verifyAsAlice(frames, {cameraType: 'webcam', isCameraApproved: true});

    expect(liveness).toBe('live');
  });
});

describe('frameFingerprints', () => {
  test('survive appended bytes', async () => {
    const frames = aliceFrames.map(frame => Buffer.concat([frame, Buffer.from('padding')]));

    expect((await verifyAsAlice(frames)).frameFingerprints).toEqual(enrolment.frameFingerprints);
  });

  test('survive a lossless conversion with new metadata', async () => {
    const frames = await editAliceFrames(image => image.png().withExif({IFD0: {Make: 'Other'}}));

    expect((await verifyAsAlice(frames)).frameFingerprints).toEqual(enrolment.frameFingerprints);
  });

  test('differ between frames that differ in a few pixels', async () => {
    const {frameFingerprints} = await verifyAsAlice(await createFaceFrames('alice'));

    expect(enrolment.frameFingerprints).not.toContainEqual(frameFingerprints[0]);
  });
});

describe('extractEmbedding', () => {
  test('selects the face nearest the centre by default', async () => {
    const [photo] = await createGroupFrames(940);

    const embedding = await faceEngine.extractEmbedding(photo);

    expect(computeMatchScore(embedding, enrolment.template)).toBeGreaterThan(MATCH_THRESHOLD);
  });

  test('selects the largest face on request', async () => {
    const [photo] = await createGroupFrames(940);
    const bobEmbedding = await faceEngine.extractEmbedding(bobFrames[0]);

    const embedding = await faceEngine.extractEmbedding(photo, {selection: 'largest'});

    expect(computeMatchScore(embedding, bobEmbedding)).toBeGreaterThan(MATCH_THRESHOLD);
  });

  test.each([
    [1, 1],
    [5000, 1],
    [640, 480],
  ])('returns null for a blank %i x %i image', async (width, height) => {
    const photo = await sharp({create: {width, height, channels: 3, background: 'grey'}})
      .png()
      .toBuffer();

    expect(await faceEngine.extractEmbedding(photo)).toBeNull();
  });
});
