import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../../theme/index.js';

const RINGS = [
  {scale: 1, opacity: 0.08},
  {scale: 0.85, opacity: 0.16},
  {scale: 0.7, opacity: 1},
];

/** A disc of `color` inside two fainter rings. */
export function KioskDial({size, color, children}) {
  const {colors} = useTheme();
  return (
    <View style={[styles.dial, {width: size, height: size}]}>
      {RINGS.map(({scale, opacity}) => (
        <View
          key={scale}
          style={[
            styles.ring,
            {width: size * scale, height: size * scale, backgroundColor: colors[color], opacity},
          ]}
        />
      ))}
      <View style={styles.dial}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: {alignItems: 'center', justifyContent: 'center'},
  ring: {position: 'absolute', borderRadius: 999},
});
