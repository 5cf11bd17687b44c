import {View} from 'react-native';
import {useStyles, useTheme} from '../../theme/index.js';

export function Disc({tone, size, children}) {
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View
      aria-hidden
      style={[styles.disc, {width: size, height: size, backgroundColor: colors[`${tone}Tint`]}]}
    >
      {children}
    </View>
  );
}

const createStyles = ({radius}) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
});
