import {KeyboardAvoidingView, Modal, Platform, Pressable, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStyles} from '../../theme/index.js';
import {FormScrollView} from '../layout/FormScrollView.js';
import {SheetPanel} from './SheetPanel.js';

// iOS refuses to present a sheet while the previous one is still animating out.
const ANIMATION_TYPE = Platform.select({ios: 'none', android: 'fade'});

/** With `isScrollable` false the sheet fills the screen, for children that scroll themselves. */
export function BottomSheet({isOpen, onClose, title, footer, isScrollable = true, children}) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  if (!isOpen) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={ANIMATION_TYPE}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => onClose()}
      testID="bottom-sheet"
    >
      {/* A modal is a separate native window, so it needs its own gesture root. */}
      <GestureHandlerRootView style={styles.fill}>
        <Pressable
          aria-hidden
          accessible={false}
          onPress={() => onClose()}
          style={styles.backdrop}
        />
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents="box-none"
          onAccessibilityEscape={() => onClose()}
          style={[styles.layout, {paddingTop: insets.top}]}
        >
          <SheetPanel title={title} onClose={onClose} isFullHeight={!isScrollable}>
            {isScrollable ? (
              <FormScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
                {children}
              </FormScrollView>
            ) : (
              children
            )}
            {footer && <View style={styles.content}>{footer}</View>}
          </SheetPanel>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const createStyles = ({spacing}) => ({
  fill: {flex: 1},
  backdrop: {position: 'absolute', inset: 0, backgroundColor: 'rgba(0, 0, 0, 0.55)'},
  layout: {flex: 1, justifyContent: 'flex-end'},
  content: {gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs},
});
