import {View} from 'react-native';
import {useStyles, useTheme} from '../../theme/index.js';
import {Icon} from './Icon.js';
import {Text} from './Text.js';

export function StatusChip({label, tone = 'neutral', icon}) {
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.chip, {backgroundColor: colors[`${tone}Tint`]}]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="smallLabel" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const createStyles = ({spacing, radius}) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
  label: {flexShrink: 1},
});
