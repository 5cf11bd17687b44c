import {View} from 'react-native';
import {useStyles, useTheme} from '../../theme/index.js';

export function ProgressBar({fraction, tone = 'primary', accessibilityLabel}) {
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const percentage = Math.round(Math.min(Math.max(fraction || 0, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={accessibilityLabel}
      accessibilityValue={{min: 0, max: 100, now: percentage}}
      style={styles.track}
    >
      <View style={[styles.track, {width: `${percentage}%`, backgroundColor: colors[tone]}]} />
    </View>
  );
}

const createStyles = ({colors, radius}) => ({
  track: {
    height: 6,
    alignSelf: 'stretch',
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
});
