import {View} from 'react-native';
import {useTheme} from '../../theme/index.js';

export function Column({gap = 'md', align, style, ...viewProps}) {
  const {spacing} = useTheme();
  return <View style={[{alignItems: align, gap: spacing[gap]}, style]} {...viewProps} />;
}
