import {createResultAnimation} from '@portico/client/artwork';
import LottieView from 'lottie-react-native';
import {useMemo} from 'react';
import {View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useTheme} from '../../theme/index.js';

/** Shows only the last frame when the system asks for reduced motion. */
export function ResultAnimation({status, size}) {
  const {colors} = useTheme();
  const isMotionReduced = useReducedMotion();
  const animation = useMemo(() => createResultAnimation(status, colors), [status, colors]);

  return (
    <View aria-hidden style={{alignSelf: 'center'}}>
      <LottieView
        key={status}
        source={animation}
        autoPlay={!isMotionReduced}
        loop={false}
        progress={isMotionReduced ? 1 : 0}
        style={{width: size, height: size}}
      />
    </View>
  );
}
