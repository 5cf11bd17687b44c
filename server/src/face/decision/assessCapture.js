import {averageEmbeddings, computeCosine} from '../embeddings.js';
import {computeMean} from '../statistics.js';
import {findQualityIssue} from './findQualityIssue.js';

export function assessCapture(measurements, thresholds) {
  const qualityIssue = measurements.map(findQualityIssue).find(Boolean);
  if (qualityIssue) {
    return {
      verdict: {liveness: 'poor_quality', livenessScore: null, qualityIssue, spoofReason: null},
    };
  }
  const faces = measurements.map(({face}) => face);
  const livenessLogit = computeMean(faces.map(face => face.livenessLogit));
  const embedding = averageEmbeddings(faces.map(face => face.embedding));
  const livenessScore = 1 / (1 + Math.exp((thresholds.live - livenessLogit) / 2));
  const createResult = fields => ({
    verdict: {livenessScore, qualityIssue: null, spoofReason: null, ...fields},
    livenessLogit,
    embedding,
  });
  if (faces.length > 1 && new Set(measurements.map(({fingerprint}) => fingerprint)).size === 1) {
    return createResult({liveness: 'spoof', spoofReason: 'identical_frames'});
  }
  if (faces.some(face => computeCosine(face.embedding, faces[0].embedding) < 0.35)) {
    return createResult({liveness: 'spoof', spoofReason: 'different_people'});
  }
  if (livenessLogit < thresholds.spoof) {
    return createResult({liveness: 'spoof', spoofReason: 'presentation_attack'});
  }
  if (livenessLogit < thresholds.live) {
    return createResult({liveness: 'poor_quality', qualityIssue: 'uncertain'});
  }
  return createResult({liveness: 'live'});
}
