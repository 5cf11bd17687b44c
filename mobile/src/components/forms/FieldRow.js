import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsNarrow} from '../../hooks/useIsNarrow.js';
import {Column} from '../layout/Column.js';
import {Row} from '../layout/Row.js';

/** Places fields side by side where the window is wide enough. */
export function FieldRow({children}) {
  const isNarrow = useIsNarrow();
  if (isNarrow) return <Column>{children}</Column>;

  return (
    <Row align="flex-start">
      {Children.map(children, field => (
        <View style={styles.cell}>{field}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: {flex: 1},
});
