import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Icon, Text, Touchable} from '../../components/index.js';
import {useTheme} from '../../theme/index.js';
import {DISC_SIZE, PulseRings} from './PulseRings.js';

// The label has to stay inside the disc.
const MAX_LABEL_SCALE = 1.15;

export function PunchButton({tone, onPress}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <PulseRings tone={tone}>
      <Touchable onPress={onPress} style={[styles.disc, {backgroundColor: colors[tone]}]}>
        <Icon name="face-recognition" size={42} color="onPrimary" />
        <Text
          variant="heading"
          color="onPrimary"
          align="center"
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
          style={styles.label}
        >
          {t('attendance.mark.title')}
        </Text>
      </Touchable>
    </PulseRings>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderRadius: DISC_SIZE / 2,
  },
  label: {width: 110, fontSize: 14, lineHeight: 18},
});
