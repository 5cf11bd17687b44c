import {useState} from 'react';
import {TextInput, View} from 'react-native';
import {MAX_FONT_SCALE, useStyles, useTheme} from '../../theme/index.js';
import {Icon} from '../display/Icon.js';
import {Text} from '../display/Text.js';
import {createControlStyles} from './createControlStyles.js';
import {FieldFrame} from './FieldFrame.js';

export function TextBox({
  label,
  error,
  hint,
  icon,
  suffix,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const {colors, scheme} = useTheme();
  const controlStyles = useStyles(createControlStyles);
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus() {
    setIsFocused(true);
    onFocus?.();
  }

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <View
        style={[
          controlStyles.outline,
          controlStyles.row,
          isFocused && controlStyles.focused,
          error && controlStyles.invalid,
          trailing && styles.withTrailing,
        ]}
      >
        {icon && <Icon name={icon} size={22} color="textSecondary" />}
        <TextInput
          accessibilityLabel={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
        {Boolean(suffix) && <Text color="textSecondary">{suffix}</Text>}
        {trailing}
      </View>
    </FieldFrame>
  );
}

const createStyles = ({colors, spacing, typography}) => ({
  // No lineHeight: iOS misplaces the text of a single-line input that has one.
  input: {
    flex: 1,
    minHeight: 48,
    padding: 0,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: 16,
  },
  multiline: {minHeight: 96, paddingVertical: spacing.md, textAlignVertical: 'top'},
  withTrailing: {paddingRight: 0},
});
