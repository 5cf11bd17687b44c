import {StyleSheet, View} from 'react-native';
import {Row, Text} from '../../components/index.js';

export function ShiftFigures({figures}) {
  return (
    <Row gap="xs" align="flex-start">
      {figures.map(({key, label, value}) => (
        <View key={key} accessible aria-label={`${label} ${value}`} style={styles.figure}>
          <Text variant="heading" align="center">
            {value}
          </Text>
          <Text variant="caption" color="textSecondary" align="center">
            {label}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: {flex: 1},
});
