import {getWeekdayNames} from '@portico/client/format';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/index.js';

export function WeekdayHeader() {
  return (
    <View aria-hidden style={styles.row}>
      {getWeekdayNames('min').map(name => (
        <Text key={name} variant="smallLabel" color="textSecondary" align="center" isFlexible>
          {name}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', paddingVertical: 4},
});
