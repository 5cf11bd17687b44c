import {MIN_TOUCH_TARGET} from '@portico/client/theme';
import {useStyles} from '../../theme/index.js';
import {Touchable} from '../buttons/Touchable.js';
import {Icon} from '../display/Icon.js';
import {Text} from '../display/Text.js';

export function Chip({
  label,
  count,
  role = 'radio',
  isSelected,

  onPress,
  onLayout,
}) {
  const styles = useStyles(createStyles);
  const color = isSelected ? 'primary' : 'textSecondary';
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}

      onPress={onPress}
      onLayout={onLayout}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {isSelected && <Icon name="check" size={16} color={color} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
      {count !== undefined && (
        <Text variant="caption" color={color}>
          {count}
        </Text>
      )}
    </Touchable>
  );
}

const createStyles = ({colors, radius}) => ({
  chip: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  selected: {borderColor: colors.primary, backgroundColor: colors.primaryTint},
  label: {flexShrink: 1, fontSize: 14},
});
