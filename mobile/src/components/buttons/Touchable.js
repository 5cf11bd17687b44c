import {Pressable, StyleSheet} from 'react-native';

/** Calls `onPress` without the event, so that an action with optional parameters can be passed. */
export function Touchable({onPress, style, ...pressableProps}) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress?.()}
      style={({pressed}) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.6},
});
