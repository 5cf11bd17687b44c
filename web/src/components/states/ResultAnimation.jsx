import {useReducedMotion} from '@mantine/hooks';
import {createResultAnimation} from '@portico/client/artwork';
// The light player has no expression support, and so no eval for the security policy to block.
import lottie from 'lottie-web/build/player/esm/lottie_light.min.js';
import {useEffect, useRef} from 'react';
import {useColors} from '../display/useColors.js';

const SIZE = 180;

export function ResultAnimation({status}) {
  const containerRef = useRef(null);
  const colors = useColors();
  const prefersReducedMotion = useReducedMotion(undefined, {getInitialValueInEffect: false});

  useEffect(() => {
    const animation = lottie.loadAnimation({
      container: containerRef.current,
      animationData: createResultAnimation(status, colors),
      loop: false,
      autoplay: !prefersReducedMotion,
    });
    if (prefersReducedMotion) animation.goToAndStop(animation.totalFrames - 1, true);
    return () => animation.destroy();
  }, [status, colors, prefersReducedMotion]);

  return <div ref={containerRef} style={{width: SIZE, height: SIZE}} aria-hidden="true" />;
}
