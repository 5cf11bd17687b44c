import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_WIDTH = 350;

/** True when the window, relative to the font scale, is too narrow for side-by-side text. */
export function useIsNarrow() {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
