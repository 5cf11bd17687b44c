import {Text as NativeText} from 'react-native';
import {MAX_FONT_SCALE, useTheme} from '../../theme/index.js';

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isFlexible = false,
  style,
  ...textProps
}) {
  const {colors, typography} = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        {color: colors[color], textAlign: align},
        isFlexible && {flex: 1},
        style,
      ]}
      {...textProps}
    />
  );
}
