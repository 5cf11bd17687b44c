import {useTranslation} from 'react-i18next';
import {useCountdown, useTimeout} from '../timers/index.js';
import {describeOutcome} from './describeOutcome.js';

// A denial has a reason to read.
const DISPLAY_SECONDS = {allowed: 6, denied: 10};

/** The result screen, which returns to scanning by itself. */
export function useKioskResult({outcome, reset}) {
  const {t} = useTranslation();
  const displaySeconds = DISPLAY_SECONDS[outcome.result];
  const {remainingSeconds} = useCountdown(displaySeconds);
  useTimeout(outcome, 1000 * displaySeconds, reset);
  return {
    ...describeOutcome(outcome),
    countdownText: t('kiosk.result.countdown', {seconds: Math.max(1, remainingSeconds)}),
  };
}
