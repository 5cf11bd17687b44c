import {Stack, Text} from '@mantine/core';
import {useWindowEvent} from '@mantine/hooks';
import {KEYPAD_DIGITS, usePinEntry} from '@portico/client/kiosk';
import {useTranslation} from 'react-i18next';
import {Icon} from '../../../components/index.js';
import classes from './PinPad.module.css';

export function PinPad({kiosk: {guardPanel}}) {
  const {t} = useTranslation();
  const {filledPositions, progressLabel, isLocked, errorText, addDigit, removeDigit} = usePinEntry(
    guardPanel.unlock,
  );

  useWindowEvent('keydown', event => {
    if (event.key === 'Backspace') removeDigit();
    if (isLocked || !KEYPAD_DIGITS.includes(event.key)) return;
    // The last digit would otherwise be typed into the field that the PIN unlocks.
    event.preventDefault();
    addDigit(event.key);
  });

  return (
    <Stack align="center">
      <Text role={isLocked ? 'timer' : 'status'} c={errorText ? 'danger' : 'dimmed'} ta="center">
        {errorText ?? t('kiosk.pin.prompt')}
      </Text>
      <div role="img" aria-label={progressLabel} className={classes.dots}>
        {filledPositions.map((isFilled, index) => (
          <span key={index} data-filled={isFilled || undefined} />
        ))}
      </div>
      <div className={classes.keys}>
        {KEYPAD_DIGITS.map(digit => (
          <button
            key={digit}
            type="button"
            data-digit={digit}
            disabled={isLocked}
            onClick={() => addDigit(digit)}
          >
            {digit}
          </button>
        ))}
        <button
          type="button"
          aria-label={t('kiosk.pin.deleteDigit')}
          disabled={isLocked}
          onClick={removeDigit}
        >
          <Icon name="backspace-outline" size={24} />
        </button>
      </div>
    </Stack>
  );
}
