import {StyleSheet, View} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';
import {useTheme} from '../../theme/index.js';

export const DISC_SIZE = 144;
const RINGS = [
  {size: 196, opacity: 0.09, animationDelay: '200ms'},
  {size: 170, opacity: 0.14, animationDelay: '0ms'},
];
const PULSE_ANIMATION = {
  animationName: {from: {transform: [{scale: 1}]}, to: {transform: [{scale: 0.93}]}},
  animationDuration: '1400ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
};

/** Two concentric rings behind a disc of DISC_SIZE. */
export function PulseRings({tone, children}) {
  const {colors} = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <View style={styles.container}>
      {RINGS.map(({size, opacity, animationDelay}) => (
        <Animated.View
          key={size}
          style={[
            styles.ring,
            {
              width: size,
              height: size,
              borderRadius: size / 2,
              opacity,
              backgroundColor: colors[tone],
            },
            !isMotionReduced && {...PULSE_ANIMATION, animationDelay},
          ]}
        />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: RINGS[0].size,
    height: RINGS[0].size,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {position: 'absolute'},
});
