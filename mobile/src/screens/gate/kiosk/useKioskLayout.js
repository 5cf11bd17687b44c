import {useWindowDimensions} from 'react-native';
import {useIsTablet} from '../../../hooks/useIsTablet.js';

// Visitors read a tablet from a step away.
const TABLET_SIZES = {
  titleStyle: {fontSize: 52, lineHeight: 66},
  messageStyle: {fontSize: 23, lineHeight: 32},
  padding: 32,
};
const PHONE_SIZES = {
  titleStyle: {fontSize: 26, lineHeight: 34},
  messageStyle: {fontSize: 17, lineHeight: 24},
  padding: 16,
};

export function useKioskLayout() {
  const {width, height, fontScale} = useWindowDimensions();
  const isLandscape = width > height;
  const isTablet = useIsTablet();
  return {
    ...(isTablet ? TABLET_SIZES : PHONE_SIZES),
    isLandscape,
    isTablet,
    visualSize: isLandscape
      ? Math.min(0.38 * width, 0.56 * height)
      : Math.min(0.8 * width, (0.36 * height) / fontScale),
  };
}
