import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {Row} from '../layout/Row.js';

/** Places buttons side by side, and stacks them when a label needs more than half of the width. */
export function ButtonRow({children}) {
  return (
    <Row isWrapping>
      {Children.toArray(children).map(button => (
        <View key={button.key} style={styles.cell}>
          {button}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: {flexGrow: 1, minWidth: '46%', maxWidth: '100%'},
});
