/**
 * Thresholds are liveness logits; a weight is the logit that one unit of its cue subtracts.
 * The network scores laptop webcams far lower than phones. Shared motion and borders apply to
 * webcams only, because a phone moves in the hand and its face fills the frame.
 * `npm run evaluate` refits these values without the subject or source that it then measures.
 */
export const LIVENESS_SETTINGS = {
  phone: {
    liveThreshold: 3,
    spoofThreshold: -1,
    cueWeights: {moire: 10, sharedMotion: 0, border: 0},
  },
  webcam: {
    liveThreshold: -5,
    spoofThreshold: -8,
    cueWeights: {moire: 10, sharedMotion: 15, border: 10},
  },
};
