import {EVIDENCE_RETENTION_DAYS, MIN_LIVENESS_SCORE, MIN_MATCH_SCORE} from '@portico/domain/face';
import {formatRelativeDateTime, joinDetails} from '../format/index.js';

const OUTCOME_APPEARANCES = {
  spoof: {tone: 'danger', icon: 'shield-alert-outline'},
  mismatch: {tone: 'warning', icon: 'account-question-outline'},
};

export function summariseAttempt(t, {id, personName, purpose, outcome, at}) {
  return {
    id,
    name: personName,
    subtitle: joinDetails(t(`security.purposes.${purpose}`), formatRelativeDateTime(at)),
    chip: {label: t(`security.outcomes.${outcome}`), ...OUTCOME_APPEARANCES[outcome]},
  };
}

function describeScore(t, name, score, minScore) {
  if (score === null) return null;
  return {
    label: t(`security.scores.${name}`),
    // Rounded down, so that a failing score never reads as the minimum.
    text: t('security.scores.value', {score: Math.floor(score * 100), min: minScore * 100}),
    fraction: score,
    tone: score >= minScore ? 'success' : 'danger',
  };
}

export function describeAttempt(t, attempt) {
  const {frame, portrait, outcome, spoofReason, livenessScore, matchScore} = attempt;
  return {
    ...summariseAttempt(t, attempt),
    reason: t(
      `security.reasons.${outcome === 'spoof' ? (spoofReason ?? 'presentation_attack') : outcome}`,
    ),
    photos: [
      {
        uri: frame,
        label: t('security.frame'),
        placeholder: t('security.frameDeleted', {days: EVIDENCE_RETENTION_DAYS}),
      },
      {uri: portrait, label: t('security.portrait'), placeholder: t('security.noPortrait')},
    ],
    scores: [
      describeScore(t, 'liveness', livenessScore, MIN_LIVENESS_SCORE),
      describeScore(t, 'match', matchScore, MIN_MATCH_SCORE),
    ].filter(Boolean),
  };
}
