import {StyleSheet} from 'react-native';
import {Card, Row, Skeleton} from '../../components/index.js';

const CARD_COUNT = 3;

export function BalanceSkeleton() {
  return (
    <Row gap="sm">
      {Array.from({length: CARD_COUNT}, (_, index) => (
        <Card key={index} style={styles.card}>
          <Skeleton width="55%" height={10} />
          <Skeleton width="80%" />
          <Skeleton height={6} />
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1},
});
