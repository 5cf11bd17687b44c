import {View} from 'react-native';
import {CONTENT_WIDTH_STYLE, useStyles} from '../../theme/index.js';

export const HEADER_HEIGHT = 60;

export function HeaderBar({children}) {
  const styles = useStyles(createStyles);
  return <View style={styles.bar}>{children}</View>;
}

const createStyles = ({spacing}) => ({
  bar: {
    ...CONTENT_WIDTH_STYLE,
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
});
