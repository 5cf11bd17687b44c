import {isConnectionError} from '../api/index.js';
import {i18n} from '../i18n/index.js';

/** `error` is that of a failed check, or null when an idle kiosk has lost its connection. */
export function describeProblem(error) {
  const name = !error || isConnectionError(error) ? 'offline' : 'error';
  return {
    illustration: name,
    title: i18n.t(`kiosk.problems.${name}.title`),
    message: i18n.t(`kiosk.problems.${name}.message`),
  };
}
