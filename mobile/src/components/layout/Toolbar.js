import {View} from 'react-native';
import {CONTENT_WIDTH_STYLE, useStyles} from '../../theme/index.js';

/** Holds the tabs, search field and filters that stay above a list as it scrolls. */
export function Toolbar({children}) {
  const styles = useStyles(createStyles);
  return <View style={styles.toolbar}>{children}</View>;
}

const createStyles = ({spacing}) => ({
  toolbar: {
    ...CONTENT_WIDTH_STYLE,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
