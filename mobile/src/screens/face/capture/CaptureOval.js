import {StyleSheet} from 'react-native';
import Animated, {useAnimatedProps, useDerivedValue, withTiming} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../../../theme/index.js';
import {computePerimeter, createOvalPath, fitOval, shrinkOval} from './ovalGeometry.js';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const RING_WIDTH = 6;
const RING_GAP = 8;
// Keeps secondary text at a contrast of 4.5 over a white wall.
const SCRIM_OPACITY = 0.82;
// Larger than any screen.
const SCRIM_PATH = 'M0 0 H4096 V4096 H0 Z';
const PROGRESS_ANIMATION = {duration: 350};

/** Dims the preview round an oval that fits `area`, and draws the progress ring. */
export function CaptureOval({area, progress}) {
  const {colors} = useTheme();
  const ring = shrinkOval(fitOval(area), RING_WIDTH / 2);
  const perimeter = computePerimeter(ring);
  const ringProps = {d: createOvalPath(ring), fill: 'none', strokeWidth: RING_WIDTH};
  const drawnProgress = useDerivedValue(() => withTiming(progress, PROGRESS_ANIMATION));
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: perimeter * (1 - drawnProgress.get()),
  }));

  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Path
        d={`${SCRIM_PATH} ${createOvalPath(shrinkOval(ring, RING_GAP))}`}
        fill={colors.background}
        fillOpacity={SCRIM_OPACITY}
        fillRule="evenodd"
      />
      <Path {...ringProps} stroke={colors.text} strokeOpacity={0.3} />
      {progress > 0 && (
        <AnimatedPath
          {...ringProps}
          stroke={colors.success}
          strokeLinecap="round"
          strokeDasharray={[perimeter, perimeter]}
          animatedProps={animatedProps}
        />
      )}
    </Svg>
  );
}
