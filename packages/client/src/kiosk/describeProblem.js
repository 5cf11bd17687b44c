import {isConnectionError} from '../api/index.js';
import {i18n} from '../i18n/index.js';

function createProblem(illustration, textKey) {
  return {illustration, title: i18n.t(`${textKey}.title`), message: i18n.t(`${textKey}.message`)};
}

/** `error` is that of a failed check, or null when an idle kiosk has lost its connection. */
export function describeProblem(error) {
  if (!error || isConnectionError(error)) return createProblem('offline', 'kiosk.problems.offline');
  const qualityIssue = error.details?.qualityIssue;
  if (qualityIssue) return createProblem('face', `face.qualityIssues.${qualityIssue}`);
  return createProblem('error', 'kiosk.problems.error');
}
