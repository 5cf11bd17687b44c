import {useWindowDimensions} from 'react-native';

const MIN_TABLET_SIDE = 600;

/** Measures the window, so a tablet's narrow split screen counts as a phone. */
export function useIsTablet() {
  const {width, height} = useWindowDimensions();
  return Math.min(width, height) >= MIN_TABLET_SIDE;
}
