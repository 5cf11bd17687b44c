import {computeMean} from '../arithmetic.js';
import {averageEmbeddings, computeCosine} from '../embeddings.js';
import {computeLivenessLogit} from './computeLivenessLogit.js';
import {getMissingFaceIssue, findQualityIssue} from './findQualityIssue.js';

// Between these cosines of two frames, a movement or a hand is as likely as a second person.
const SAME_PERSON_COSINE = 0.4;
const DIFFERENT_PEOPLE_COSINE = 0.25;

// Logits per unit of log-odds in livenessScore; keeps the score readable across -15..15.
const SCORE_TEMPERATURE = 3;

const LIVE_VERDICT = {liveness: 'live', qualityIssue: null, spoofReason: null};

function createSpoofVerdict(spoofReason) {
  return {liveness: 'spoof', qualityIssue: null, spoofReason};
}

function createRetryVerdict(qualityIssue) {
  return {liveness: 'poor_quality', qualityIssue, spoofReason: null};
}

function computeMinCosine(faces) {
  return Math.min(
    ...faces.flatMap(faceA => faces.map(faceB => computeCosine(faceA.embedding, faceB.embedding))),
  );
}

function decideVerdict({faces, fingerprints}, livenessLogit, policy) {
  // One poor frame of three is tolerated when the capture passes everything else with it.
  const majorityIssue = findQualityIssue(faces, faces.length / 2);
  if (majorityIssue) {
    return createRetryVerdict(majorityIssue);
  }
  if (fingerprints.length > 1 && new Set(fingerprints).size === 1) {
    return createSpoofVerdict('identical_frames');
  }
  if (livenessLogit < policy.spoofThreshold) {
    return createSpoofVerdict('presentation_attack');
  }

  const minCosine = computeMinCosine(faces);
  // A poor frame's embedding is unreliable, so it is no evidence of a second person.
  if (minCosine < DIFFERENT_PEOPLE_COSINE && !findQualityIssue(faces, 1)) {
    return createSpoofVerdict('different_people');
  }
  if (minCosine >= SAME_PERSON_COSINE && livenessLogit >= policy.liveThreshold) {
    return LIVE_VERDICT;
  }
  return createRetryVerdict('uncertain');
}

/**
 * Decides on the result of `measureCapture` under a policy from `selectLivenessPolicy`.
 * Returns the `verdict`, and the capture's `embedding` and `networkLogit` (null without a face).
 */
export function assessCapture(measurement, policy) {
  const {faces, exposure} = measurement;
  if (!faces) {
    const verdict = {...createRetryVerdict(getMissingFaceIssue(exposure)), livenessScore: null};
    return {verdict, embedding: null, networkLogit: null};
  }
  const livenessLogit = computeLivenessLogit(measurement, policy.cueWeights);
  const livenessScore =
    1 / (1 + Math.exp((policy.liveThreshold - livenessLogit) / SCORE_TEMPERATURE));
  return {
    verdict: {...decideVerdict(measurement, livenessLogit, policy), livenessScore},
    embedding: averageEmbeddings(faces.map(face => face.embedding)),
    networkLogit: computeMean(faces.map(face => face.networkLogit)),
  };
}
