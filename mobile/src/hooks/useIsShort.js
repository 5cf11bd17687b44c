import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_HEIGHT = 660;

/** True when the window, relative to the font scale, is too short for a full-size illustration. */
export function useIsShort() {
  const {height, fontScale} = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
