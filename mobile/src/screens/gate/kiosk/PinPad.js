import {KEYPAD_DIGITS, usePinEntry} from '@portico/client/kiosk';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Column, Icon, Text, Touchable} from '../../../components/index.js';
import {useAnnouncement} from '../../../hooks/useAnnouncement.js';
import {useStyles} from '../../../theme/index.js';
import {useKioskLayout} from './useKioskLayout.js';

export function PinPad({kiosk: {guardPanel}}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {isLandscape, isTablet} = useKioskLayout();
  const pinEntry = usePinEntry(guardPanel.unlock);
  const {isLocked, errorText} = pinEntry;
  // The lockout's countdown would be spoken every second.
  useAnnouncement(isLocked ? t('errors.RATE_LIMITED') : errorText);

  return (
    <Column gap="lg" align="center">
      <Text color={errorText ? 'danger' : 'textSecondary'} align="center">
        {errorText ?? t('kiosk.pin.prompt')}
      </Text>
      <View accessible accessibilityLabel={pinEntry.progressLabel} style={styles.dots}>
        {pinEntry.filledPositions.map((isFilled, index) => (
          <View key={index} style={[styles.dot, isFilled && styles.filledDot]} />
        ))}
      </View>
      <View
        style={[styles.keys, isLandscape && !isTablet && styles.twoRows, isLocked && styles.locked]}
      >
        {KEYPAD_DIGITS.map(digit => (
          <Touchable
            key={digit}
            disabled={isLocked}
            onPress={() => pinEntry.addDigit(digit)}
            style={[styles.key, styles.digitKey]}
          >
            <Text variant="title">{digit}</Text>
          </Touchable>
        ))}
        <Touchable
          accessibilityLabel={t('kiosk.pin.deleteDigit')}
          disabled={isLocked}
          onPress={pinEntry.removeDigit}
          style={styles.key}
        >
          <Icon name="backspace-outline" />
        </Touchable>
      </View>
    </Column>
  );
}

const KEY_WIDTH = 84;

const createStyles = ({colors, spacing, radius}) => ({
  dots: {flexDirection: 'row', gap: spacing.lg},
  dot: {width: 16, height: 16, borderRadius: 8, borderWidth: 2, borderColor: colors.textSecondary},
  filledDot: {borderColor: colors.primary, backgroundColor: colors.primary},
  keys: {
    width: 3 * (KEY_WIDTH + spacing.sm),
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingRight: spacing.xs,
  },
  twoRows: {width: 6 * (KEY_WIDTH + spacing.sm), justifyContent: 'center'},
  locked: {opacity: 0.45},
  key: {width: KEY_WIDTH, height: 56, alignItems: 'center', justifyContent: 'center'},
  digitKey: {borderRadius: radius.control, backgroundColor: colors.neutralTint},
});
