import {CAMERA_TYPES, CAPTURE_FRAME_COUNT} from '@portico/domain/face';
import {computeCaptureMatchScore} from './computeMatchScore.js';
import {createFaceWorkerPool} from './createFaceWorkerPool.js';
import {assessCapture} from './decision/assessCapture.js';
import {selectLivenessPolicy} from './decision/selectLivenessPolicy.js';
import {decodeTemplate, encodeTemplate} from './template.js';

function assertCapture(frames, cameraType) {
  if (!Array.isArray(frames) || frames.length < 1 || frames.length > CAPTURE_FRAME_COUNT) {
    throw new TypeError(
      `frames must hold 1 to ${CAPTURE_FRAME_COUNT} images, received ${frames?.length}`,
    );
  }
  if (!CAMERA_TYPES.includes(cameraType)) {
    throw new TypeError(`cameraType must be ${CAMERA_TYPES.join(' or ')}, received ${cameraType}`);
  }
}

function findSharpestIndex(faces) {
  const sharpnessValues = faces.map(face => face.quality.sharpness);
  return sharpnessValues.indexOf(Math.max(...sharpnessValues));
}

/** Starts the face engine. docs/face-verification.md describes its parameters and results. */
export async function createFaceEngine({workerCount, maxQueueLength} = {}) {
  const pool = await createFaceWorkerPool({workerCount, maxQueueLength});

  async function assessFrames(frames, camera) {
    assertCapture(frames, camera.cameraType);
    const measurement = await pool.runTask('measureFrames', {frames});
    const {verdict, embedding, networkLogit} = assessCapture(
      measurement,
      selectLivenessPolicy(camera),
    );
    const frameFingerprints = measurement.fingerprints.map(hex => Buffer.from(hex, 'hex'));
    return {
      result: {...verdict, frameFingerprints},
      faces: measurement.faces,
      embedding,
      networkLogit,
    };
  }

  async function enrolFace({frames, cameraType = 'phone'}) {
    const {result, faces, embedding, networkLogit} = await assessFrames(frames, {cameraType});
    if (result.liveness !== 'live') {
      return {...result, template: null, portrait: null};
    }
    const portrait = await pool.runTask('createPortrait', {
      frame: frames[findSharpestIndex(faces)],
    });
    return {
      ...result,
      template: encodeTemplate({cameraType, networkLogit, embedding}),
      portrait: Buffer.from(portrait),
    };
  }

  async function verifyFace({frames, cameraType = 'phone', template, isCameraApproved = false}) {
    const enrolment = decodeTemplate(template);
    const {result, embedding} = await assessFrames(frames, {
      cameraType,
      enrolment,
      isCameraApproved,
    });
    return {
      ...result,
      matchScore: embedding && computeCaptureMatchScore(embedding, enrolment.embedding),
    };
  }

  function extractEmbedding(image, {selection = 'central'} = {}) {
    return pool.runTask('extractEmbedding', {photo: image, selection});
  }

  return {enrolFace, verifyFace, extractEmbedding, close: pool.close};
}
