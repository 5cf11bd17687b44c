import Animated, {useReducedMotion} from 'react-native-reanimated';
import {useTheme} from '../../theme/index.js';

const PULSE_ANIMATION = {
  animationName: {from: {opacity: 1}, to: {opacity: 0.45}},
  animationDuration: '800ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

export function Skeleton({width = '100%', height = 14, radius = 7}) {
  const {colors} = useTheme();
  const isMotionReduced = useReducedMotion();
  const shape = {width, height, borderRadius: radius, backgroundColor: colors.border};
  return <Animated.View style={[shape, !isMotionReduced && PULSE_ANIMATION]} />;
}
