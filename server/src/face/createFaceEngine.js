import {computeMatchScore} from './computeMatchScore.js';
import {createFaceWorkerPool} from './createFaceWorkerPool.js';
import {assessCapture} from './decision/assessCapture.js';
import {CAMERA_TYPES, selectLivenessThresholds} from './decision/livenessThresholds.js';
import {decodeTemplate, encodeTemplate} from './template.js';

const MAX_FRAME_COUNT = 3;

function assertCapture(frames, cameraType) {
  if (!Array.isArray(frames) || frames.length < 1 || frames.length > MAX_FRAME_COUNT) {
    throw new TypeError(
      `frames must hold 1 to ${MAX_FRAME_COUNT} images, received ${frames?.length}`,
    );
  }
  if (!CAMERA_TYPES.includes(cameraType)) {
    throw new TypeError(`cameraType must be ${CAMERA_TYPES.join(' or ')}, received ${cameraType}`);
  }
}

function listFingerprints(measurements) {
  return measurements.map(({fingerprint}) => Buffer.from(fingerprint, 'hex'));
}

/** Starts the face engine. docs/face-verification.md describes its results. */
export async function createFaceEngine({workerCount, maxQueueLength} = {}) {
  const pool = await createFaceWorkerPool({workerCount, maxQueueLength});

  async function enrolFace({frames, cameraType = 'phone'}) {
    assertCapture(frames, cameraType);
    const measurements = await pool.runTask('measureFrames', {frames});
    const thresholds = selectLivenessThresholds({cameraType});
    const {verdict, embedding, livenessLogit} = assessCapture(measurements, thresholds);
    const result = {...verdict, frameFingerprints: listFingerprints(measurements)};
    if (verdict.liveness !== 'live') {
      return {...result, template: null, portrait: null};
    }
    const portrait = await pool.runTask('createPortrait', {
      frame: frames[0],
      box: measurements[0].face.box,
    });
    return {
      ...result,
      template: encodeTemplate({cameraType, livenessLogit, embedding}),
      portrait: Buffer.from(portrait),
    };
  }

  async function verifyFace({frames, cameraType = 'phone', template, isCameraApproved = false}) {
    assertCapture(frames, cameraType);
    const enrolment = decodeTemplate(template);
    const measurements = await pool.runTask('measureFrames', {frames});
    const thresholds = selectLivenessThresholds({cameraType, enrolment, isCameraApproved});
    const {verdict, embedding} = assessCapture(measurements, thresholds);
    return {
      ...verdict,
      frameFingerprints: listFingerprints(measurements),
      matchScore: embedding ? computeMatchScore(embedding, enrolment.embedding) : null,
    };
  }

  function extractEmbedding(image, {selection = 'central'} = {}) {
    return pool.runTask('extractEmbedding', {photo: image, selection});
  }

  return {enrolFace, verifyFace, extractEmbedding, close: pool.close};
}
