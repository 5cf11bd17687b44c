import {Keyboard} from 'react-native';
import {useStyles} from '../../theme/index.js';
import {Touchable} from '../buttons/Touchable.js';
import {Icon} from '../display/Icon.js';
import {Text} from '../display/Text.js';
import {createControlStyles} from './createControlStyles.js';
import {FieldFrame} from './FieldFrame.js';

/** Looks like a text box, and opens a sheet in which the value is chosen. */
export function PickerButton({
  label,
  valueText,
  placeholder,
  icon = 'chevron-down',
  error,
  hint,
  onPress,
}) {
  const styles = useStyles(createControlStyles);

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <Touchable
        accessibilityLabel={label}
        accessibilityValue={{text: valueText || placeholder}}
        onPress={handlePress}
        style={[styles.outline, styles.row, error && styles.invalid]}
      >
        <Text color={valueText ? 'text' : 'textSecondary'} isFlexible>
          {valueText || placeholder}
        </Text>
        <Icon name={icon} size={22} color="textSecondary" />
      </Touchable>
    </FieldFrame>
  );
}
