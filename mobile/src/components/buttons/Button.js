import {BUTTON_HEIGHT, MIN_TOUCH_TARGET} from '@portico/client/theme';
import {ActivityIndicator} from 'react-native';
import {useStyles, useTheme} from '../../theme/index.js';
import {Icon} from '../display/Icon.js';
import {Text} from '../display/Text.js';
import {Touchable} from './Touchable.js';

export function Button({
  label,
  onPress,
  variant = 'filled',
  tone = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  isCompact = false,
  accessibilityLabel = label,
  style,
}) {
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const contentColor = variant === 'filled' ? 'onPrimary' : tone;
  const variantStyles = {
    filled: {backgroundColor: colors[tone]},
    tonal: {backgroundColor: colors[`${tone}Tint`]},
    outlined: styles.outlined,
  };

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        variantStyles[variant],
        isCompact && styles.compact,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[contentColor]} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={contentColor} />}
      <Text
        variant={isCompact ? 'label' : 'heading'}
        color={contentColor}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const createStyles = ({colors, spacing, radius}) => ({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  outlined: {borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface},
  compact: {minHeight: MIN_TOUCH_TARGET, paddingHorizontal: spacing.md},
  disabled: {opacity: 0.45},
  label: {flexShrink: 1},
});
