import {createHash, randomUUID} from 'node:crypto';
import {EMBEDDING_LENGTH} from '../../server/src/face/embeddings.js';
import {encodeTemplate} from '../../server/src/face/template.js';
import {SILHOUETTE_JPEG} from './silhouetteJpeg.js';

const DEFAULT_RESULT = {
  liveness: 'live',
  livenessScore: 0.93,
  matchScore: 0.95,
  qualityIssue: null,
  spoofReason: null,
};

export const FACE_RESULTS = {
  live: DEFAULT_RESULT,
  spoof: {liveness: 'spoof', livenessScore: 0.04, spoofReason: 'presentation_attack'},
  mismatch: {liveness: 'live', matchScore: 0.31},
  uncertain: {liveness: 'poor_quality', livenessScore: 0.41, qualityIssue: 'uncertain'},
  tooDark: {
    liveness: 'poor_quality',
    livenessScore: null,
    matchScore: null,
    qualityIssue: 'too_dark',
  },
};

/** Equal names give equal embeddings; those of different names are nearly orthogonal. */
export function createFixtureEmbedding(faceName = randomUUID()) {
  const bytes = createHash('shake256', {outputLength: EMBEDDING_LENGTH}).update(faceName).digest();
  return Float32Array.from(bytes, byte => byte - 127.5);
}

/** A face engine that reports a set result without decoding the frames. */
export function createFixtureFaceEngine() {
  let currentResult = DEFAULT_RESULT;

  function assessFrames(frames) {
    const {liveness, livenessScore, qualityIssue, spoofReason} = currentResult;
    const frameFingerprints = frames.map(frame => createHash('sha256').update(frame).digest());
    return {liveness, livenessScore, qualityIssue, spoofReason, frameFingerprints};
  }

  async function enrolFace({frames, cameraType = 'phone'}) {
    const assessment = assessFrames(frames);
    if (assessment.liveness !== 'live') return {...assessment, template: null, portrait: null};
    const {faceName, portrait = SILHOUETTE_JPEG} = currentResult;
    const embedding = createFixtureEmbedding(faceName);
    const template = encodeTemplate({cameraType, networkLogit: 0, embedding});
    return {...assessment, template, portrait};
  }

  async function verifyFace({frames}) {
    return {...assessFrames(frames), matchScore: currentResult.matchScore};
  }

  /** `result` overrides DEFAULT_RESULT. Enrolments with one `faceName` are duplicates. */
  function setResult(result) {
    currentResult = {...DEFAULT_RESULT, ...result};
  }

  return {
    enrolFace,
    verifyFace,
    extractEmbedding: async () => createFixtureEmbedding(currentResult.faceName),
    setResult,
    reset: () => setResult(DEFAULT_RESULT),
    async close() {},
  };
}
