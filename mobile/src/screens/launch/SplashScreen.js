import {COLORS} from '@portico/client/theme';
import {StatusBar, StyleSheet, View} from 'react-native';
import {BrandMark} from '../../components/index.js';

/** Continues the native launch screen. It has no text, as translations are not loaded yet. */
export function SplashScreen() {
  return (
    <View style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <BrandMark size={144} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLORS.light.primary,
  },
});
