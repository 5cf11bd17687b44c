import {View} from 'react-native';
import {Icon, Text} from '../../../components/index.js';
import {useStyles} from '../../../theme/index.js';
import {useKioskLayout} from './useKioskLayout.js';

export function CheckPill({label, icon, hasPassed, accessibilityLabel}) {
  const styles = useStyles(createStyles);
  const {isTablet} = useKioskLayout();
  const color = hasPassed ? 'onPrimary' : 'danger';
  return (
    <View
      accessible
      accessibilityLabel={accessibilityLabel}
      style={[styles.pill, isTablet && styles.large, !hasPassed && styles.failed]}
    >
      <Icon name={icon} size={isTablet ? 24 : 18} color={color} />
      <Text variant={isTablet ? 'title' : 'label'} color={color}>
        {label}
      </Text>
    </View>
  );
}

const createStyles = ({colors, spacing, radius}) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: 'rgba(0, 0, 0, 0.2)',
  },
  large: {gap: spacing.sm, paddingHorizontal: spacing.xl, paddingVertical: spacing.md},
  failed: {backgroundColor: colors.surface},
});
