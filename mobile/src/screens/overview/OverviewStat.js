import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {Card, IconDisc, Row, Text} from '../../components/index.js';

export function OverviewStat({stat: {screen, params, icon, tone, label, value, caption}}) {
  const navigation = useNavigation();
  return (
    <Card
      aria-label={`${label}: ${value}, ${caption}`}
      onPress={() => navigation.navigate(screen, params)}
      style={styles.card}
    >
      <Row gap="sm" justify="space-between" isWrapping>
        <Text variant="display">{value}</Text>
        <IconDisc icon={icon} tone={tone} />
      </Row>
      <View>
        <Text variant="label">{label}</Text>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexBasis: '40%', flexGrow: 1, gap: 4},
});
