import {Platform, View} from 'react-native';
import {CodeField} from 'react-native-confirmation-code-field';
import {useStyles} from '../../theme/index.js';
import {Text} from '../display/Text.js';
import {createControlStyles} from './createControlStyles.js';
import {FieldFrame} from './FieldFrame.js';

/** One text input drawn as a box per character, so that paste and autofill work. */
export function CodeBoxes({accessibilityLabel, length, error, ...inputProps}) {
  const controlStyles = useStyles(createControlStyles);
  const styles = useStyles(createStyles);

  function renderBox({index, symbol, isFocused}) {
    return (
      <View
        key={index}
        aria-hidden
        style={[
          controlStyles.outline,
          styles.box,
          error && controlStyles.invalid,
          isFocused && controlStyles.focused,
        ]}
      >
        <Text variant="display" allowFontScaling={false}>
          {symbol}
        </Text>
      </View>
    );
  }

  return (
    <FieldFrame error={error}>
      <CodeField
        accessibilityLabel={accessibilityLabel}
        cellCount={length}
        renderCell={renderBox}
        rootStyle={styles.boxes}
        keyboardType="number-pad"
        autoComplete={Platform.select({android: 'sms-otp', ios: 'one-time-code'})}
        {...inputProps}
      />
    </FieldFrame>
  );
}

const createStyles = ({spacing}) => ({
  boxes: {gap: spacing.sm},
  box: {flex: 1, height: 60, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 0},
});
