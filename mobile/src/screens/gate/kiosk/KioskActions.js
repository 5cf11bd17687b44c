import {StyleSheet, View} from 'react-native';
import {useKioskLayout} from './useKioskLayout.js';

/** Buttons side by side, or stacked on a phone that is upright. */
export function KioskActions({children}) {
  const {isLandscape, isTablet} = useKioskLayout();
  return <View style={isLandscape || isTablet ? styles.row : styles.stack}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  stack: {alignSelf: 'stretch', gap: 8},
});
