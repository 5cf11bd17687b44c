import {View} from 'react-native';
import {useStyles} from '../../theme/index.js';
import {Text} from './Text.js';

const MAX_COUNT = 99;

/** The parent control includes the count in its accessible name. */
export function Badge({count, style}) {
  const styles = useStyles(createStyles);
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text
        variant="smallLabel"
        color="onPrimary"
        allowFontScaling={false}
        numberOfLines={1}
        style={styles.count}
      >
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const createStyles = ({colors, spacing, radius}) => ({
  badge: {
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
  },
  count: {fontSize: 11},
});
