import {useIsFocused} from '@react-navigation/native';
import {KeyboardAvoidingView, StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useBottomInset} from '../../hooks/useBottomInset.js';
import {useScrollOverflow} from '../../hooks/useScrollOverflow.js';
import {CONTENT_WIDTH_STYLE, useStyles, useTheme} from '../../theme/index.js';
import {FLOATING_BUTTON_CLEARANCE} from '../buttons/FloatingButton.js';
import {NetworkBar} from '../feedback/NetworkBar.js';
import {Divider} from './Divider.js';
import {FormScrollView} from './FormScrollView.js';
import {PullToRefresh} from './PullToRefresh.js';

const PAGE_COLORS = ['background', 'surface'];

export function Screen({
  header,
  footer,
  floatingAction,
  onRefresh,
  isScrollable = true,
  isPadded = true,
  isCentred = false,
  backgroundColor = 'background',
  children,
}) {
  const {colors, scheme} = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isFocused = useIsFocused();
  const {isOverflowing, scrollViewProps} = useScrollOverflow();

  // The tones are dark in the light theme and light in the dark theme, unlike the page colours.
  const isDark = PAGE_COLORS.includes(backgroundColor) ? scheme === 'dark' : scheme === 'light';
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: bottomInset,
    paddingLeft: insets.left,
    backgroundColor: colors[backgroundColor],
  };
  const contentStyle = [isPadded && styles.padded, isCentred && styles.centred];

  return (
    <View style={[styles.fill, safeAreaStyle]}>
      {isFocused && <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />}
      {/* An edge-to-edge Android window does not resize for the keyboard, so it pads like iOS. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <NetworkBar />
        {header}
        <View style={styles.fill}>
          {isScrollable ? (
            <FormScrollView
              {...scrollViewProps}
              refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
              contentContainerStyle={[
                styles.scrollContent,
                contentStyle,
                floatingAction && styles.aboveFloatingAction,
              ]}
            >
              {children}
            </FormScrollView>
          ) : (
            <View style={[styles.fill, contentStyle]}>{children}</View>
          )}
          {floatingAction}
        </View>
        {footer && isOverflowing && <Divider />}
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const createStyles = ({spacing}) => ({
  fill: {flex: 1},
  scrollContent: {flexGrow: 1},
  padded: {...CONTENT_WIDTH_STYLE, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs},
  centred: {justifyContent: 'center'},
  aboveFloatingAction: {paddingBottom: FLOATING_BUTTON_CLEARANCE},
  footer: {
    ...CONTENT_WIDTH_STYLE,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
