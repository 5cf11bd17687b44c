import {DENIAL_STEPS} from '@portico/domain/gate';
import {formatShortDate, formatTemperature, formatTime, getFirstName} from '../format/index.js';
import {i18n} from '../i18n/index.js';
import {CHECK_NAMES} from './describeProgress.js';

function getDenialMessage({reason, tempLimitC, bookedSiteName, entryStart}) {
  if (bookedSiteName) return i18n.t('kiosk.result.bookedElsewhere', {siteName: bookedSiteName});
  return i18n.t(`kiosk.result.reasons.${reason}`, {
    limit: formatTemperature(tempLimitC),
    time: entryStart && formatTime(entryStart),
    date: entryStart && formatShortDate(entryStart),
  });
}

/** The checks that ran, up to the one that failed. */
function listChecks({reason, tempC}, isAllowed) {
  const failedIndex = isAllowed ? CHECK_NAMES.length : CHECK_NAMES.indexOf(DENIAL_STEPS[reason]);
  return CHECK_NAMES.slice(0, failedIndex + 1).map((name, index) => {
    const label =
      name === 'temperature' ? formatTemperature(tempC) : i18n.t(`kiosk.checks.${name}`);
    const hasPassed = index < failedIndex;
    return {
      label,
      hasPassed,
      icon: hasPassed ? 'check' : 'close',
      accessibilityLabel: i18n.t(hasPassed ? 'kiosk.result.passed' : 'kiosk.result.failed', {
        label,
      }),
    };
  });
}

export function describeOutcome(outcome) {
  const isAllowed = outcome.result === 'allowed';
  const checks = listChecks(outcome, isAllowed);
  if (!isAllowed) {
    const title = i18n.t('kiosk.result.denied');
    return {tone: 'danger', icon: 'close-thick', title, message: getDenialMessage(outcome), checks};
  }
  const message = i18n.t('kiosk.result.welcome', {
    name: getFirstName(outcome.visitorName),
    hostName: outcome.hostName,
  });
  return {
    tone: 'success',
    icon: 'check-bold',
    title: i18n.t('kiosk.result.allowed'),
    message,
    checks,
  };
}
