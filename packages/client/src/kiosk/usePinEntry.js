import {GUARD_PIN_LENGTH} from '@portico/domain/gate';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {formatCountdown} from '../format/index.js';
import {selectKioskSession} from '../session/index.js';
import {useCurrentTimeMs} from '../timers/index.js';
import {checkGuardPin, MAX_PIN_ATTEMPTS} from './guardPin.js';
import {updateKioskSession} from './updateKioskSession.js';

export const KEYPAD_DIGITS = [...'1234567890'];

/** A keypad that checks the guard's PIN at its last digit. */
export function usePinEntry(onUnlock) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const guardPin = useSelector(state => selectKioskSession(state)?.guardPin);
  const [pin, setPin] = useState('');
  const lockoutMs = guardPin?.lockedUntilMs - useCurrentTimeMs();

  function addDigit(digit) {
    const typedPin = pin + digit;
    const isComplete = typedPin.length === GUARD_PIN_LENGTH;
    setPin(isComplete ? '' : typedPin);
    if (!isComplete) return;
    const check = checkGuardPin(guardPin, typedPin, Date.now());
    dispatch(updateKioskSession({guardPin: check.guardPin}));
    if (check.isAccepted) onUnlock();
  }

  function getErrorText() {
    if (lockoutMs > 0) return t('kiosk.pin.locked', {time: formatCountdown(lockoutMs)});
    if (!guardPin?.failureCount) return null;
    return t('kiosk.pin.incorrect', {count: Math.max(1, MAX_PIN_ATTEMPTS - guardPin.failureCount)});
  }

  return {
    filledPositions: Array.from({length: GUARD_PIN_LENGTH}, (_, index) => index < pin.length),
    progressLabel: t('kiosk.pin.progress', {typed: pin.length, total: GUARD_PIN_LENGTH}),
    isLocked: lockoutMs > 0,
    errorText: getErrorText(),
    addDigit,
    removeDigit: () => setPin(pin.slice(0, -1)),
  };
}
