import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {formatTemperature} from '../format/index.js';
import {useTimeout} from '../timers/index.js';

const READING_TIMEOUT_MS = 10_000;

function getPromptKey({reading, implausibleTempC}, canSendReading, hasTimedOut) {
  if (reading) return 'received';
  if (implausibleTempC !== null) return 'implausible';
  if (!canSendReading) return 'askGuard';
  return hasTimedOut ? 'silent' : 'waiting';
}

/** The guard may type a temperature when no thermometer can send one, or after READING_TIMEOUT_MS. */
export function useTemperaturePrompt({flow, thermometer: {canSendReading}}) {
  const {t} = useTranslation();
  const [hasTimedOut, setHasTimedOut] = useState(false);
  useTimeout(canSendReading, READING_TIMEOUT_MS, () => setHasTimedOut(true));

  const promptKey = getPromptKey(flow, canSendReading, hasTimedOut);
  const tempC = flow.reading?.tempC ?? flow.implausibleTempC;
  return {
    title: t('kiosk.temperature.title'),
    message: t(`kiosk.temperature.${promptKey}`),
    tone: promptKey === 'implausible' ? 'warning' : 'primary',
    readingText: tempC === null ? null : formatTemperature(tempC),
    canType: !flow.reading && (hasTimedOut || !canSendReading),
  };
}
