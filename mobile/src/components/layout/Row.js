import {View} from 'react-native';
import {useTheme} from '../../theme/index.js';

export function Row({
  gap = 'md',
  align = 'center',
  justify,
  isWrapping = false,
  style,
  ...viewProps
}) {
  const {spacing} = useTheme();
  const layout = {
    flexDirection: 'row',
    flexWrap: isWrapping ? 'wrap' : 'nowrap',
    alignItems: align,
    justifyContent: justify,
    gap: spacing[gap],
  };
  return <View style={[layout, style]} {...viewProps} />;
}
