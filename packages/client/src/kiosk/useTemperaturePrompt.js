import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {formatTemperature} from '../format/index.js';
import {useTimeout} from '../timers/index.js';

const SILENCE_TIMEOUT_MS = 10_000;

function getPromptKey({reading, implausibleTempC}, canSendReading, isSilent) {
  if (reading) return 'received';
  if (implausibleTempC !== null) return 'implausible';
  if (!canSendReading) return 'askGuard';
  return isSilent ? 'silent' : 'waiting';
}

/** The guard may type a temperature when no thermometer can send one, or it stays silent. */
export function useTemperaturePrompt({flow, thermometer: {canSendReading}}) {
  const {t} = useTranslation();
  const [isSilent, setIsSilent] = useState(false);
  useTimeout(canSendReading, SILENCE_TIMEOUT_MS, () => setIsSilent(true));

  const promptKey = getPromptKey(flow, canSendReading, isSilent);
  const tempC = flow.reading?.tempC ?? flow.implausibleTempC;
  return {
    title: t('kiosk.temperature.title'),
    message: t(`kiosk.temperature.${promptKey}`),
    tone: promptKey === 'implausible' ? 'warning' : 'primary',
    readingText: tempC === null ? null : formatTemperature(tempC),
    canType: !flow.reading && (isSilent || !canSendReading),
  };
}
