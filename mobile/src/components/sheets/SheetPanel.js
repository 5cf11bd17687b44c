import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  SlideInDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CONTENT_WIDTH_STYLE, useStyles} from '../../theme/index.js';
import {IconButton} from '../buttons/IconButton.js';
import {Text} from '../display/Text.js';
import {HeaderBar} from '../headers/HeaderBar.js';

const DISMISS_DISTANCE = 96;

/** The surface of a bottom sheet. Dragging its header down calls `onClose`. */
export function SheetPanel({title, onClose, isFullHeight, children}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({transform: [{translateY: dragOffset.get()}]}));
  const heightStyle = isFullHeight ? styles.fullHeight : styles.contentHeight;

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(event => dragOffset.set(Math.max(event.translationY, 0)))
    .onEnd(event => {
      if (event.translationY > DISMISS_DISTANCE) onClose();
      dragOffset.set(withTiming(0));
    });

  return (
    <Animated.View entering={SlideInDown} style={[styles.container, heightStyle]}>
      <Animated.View style={[styles.panel, heightStyle, {paddingBottom: insets.bottom}, dragStyle]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <HeaderBar>
              <Text role="heading" variant="title" isFlexible>
                {title}
              </Text>
              <IconButton
                icon="close"
                color="textSecondary"
                accessibilityLabel={t('common.close')}
                onPress={onClose}
              />
            </HeaderBar>
          </View>
        </GestureDetector>
        {children}
      </Animated.View>
    </Animated.View>
  );
}

const createStyles = ({colors, spacing, radius}) => ({
  container: {...CONTENT_WIDTH_STYLE, marginTop: spacing.lg},
  contentHeight: {flexShrink: 1},
  fullHeight: {flex: 1},
  panel: {borderTopLeftRadius: 24, borderTopRightRadius: 24, backgroundColor: colors.surface},
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
});
