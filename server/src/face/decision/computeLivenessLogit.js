import {computeMean} from '../arithmetic.js';

// A cue counts only above the level that live captures commonly reach.
const CUE_FLOORS = {moire: 2.6, sharedMotion: 0.1, border: 0.4};

// No wider than the uncertain band, so live frames cannot outvote one below spoofThreshold.
const MAX_GAIN_OVER_WORST_FRAME = 3;

/** Combines the network's per-frame logits with the cues, which can only lower the result. */
export function computeLivenessLogit({faces, cues}, cueWeights) {
  const frameLogits = faces.map(face => face.networkLogit);
  let logit = Math.min(
    computeMean(frameLogits),
    Math.min(...frameLogits) + MAX_GAIN_OVER_WORST_FRAME,
  );
  for (const [cueName, floor] of Object.entries(CUE_FLOORS)) {
    logit -= cueWeights[cueName] * Math.max(cues[cueName] - floor, 0);
  }
  return logit;
}
