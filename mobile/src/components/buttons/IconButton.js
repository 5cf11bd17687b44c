import {MIN_TOUCH_TARGET} from '@portico/client/theme';
import {StyleSheet} from 'react-native';
import {Badge} from '../display/Badge.js';
import {Icon} from '../display/Icon.js';
import {Touchable} from './Touchable.js';

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  color,
  badgeCount,
  isDisabled = false,
  style,
}) {
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isDisabled && styles.disabled, style]}
    >
      <Icon name={icon} color={color} />
      <Badge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: {opacity: 0.35},
  badge: {position: 'absolute', top: 3, right: 3},
});
