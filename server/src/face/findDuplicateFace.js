import {computeCaptureMatchScore} from './computeMatchScore.js';
import {decodeTemplate, isCompatibleTemplate} from './template.js';

// Above MATCH_THRESHOLD, because a search makes one comparison per enrolled person.
const DUPLICATE_THRESHOLD = 0.83;

/**
 * Returns `{candidate, matchScore}` for the candidate most likely to be the person of `template`,
 * or null. Each candidate has a `template`; those of another model are skipped.
 */
export function findDuplicateFace(template, candidates) {
  const {embedding} = decodeTemplate(template);
  const duplicates = candidates
    .filter(candidate => isCompatibleTemplate(candidate.template))
    .map(candidate => ({
      candidate,
      matchScore: computeCaptureMatchScore(embedding, candidate.template),
    }))
    .filter(({matchScore}) => matchScore >= DUPLICATE_THRESHOLD)
    .sort((a, b) => b.matchScore - a.matchScore);
  return duplicates[0] ?? null;
}
