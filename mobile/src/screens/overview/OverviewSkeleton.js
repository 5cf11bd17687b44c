import {StyleSheet} from 'react-native';
import {Card, Row, RowSkeleton, Skeleton, SkeletonGroup} from '../../components/index.js';

const STAT_COUNT = 4;

export function OverviewSkeleton() {
  return (
    <SkeletonGroup>
      <Row isWrapping>
        {Array.from({length: STAT_COUNT}, (_, index) => (
          <Card key={index} style={styles.stat}>
            <Row justify="space-between">
              <Skeleton width={44} height={26} />
              <Skeleton width={40} height={40} radius={20} />
            </Row>
            <Skeleton width="70%" />
            <Skeleton width="50%" height={10} />
          </Card>
        ))}
      </Row>
      <Card>
        <RowSkeleton />
        <Skeleton height={140} radius={12} />
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  stat: {flexBasis: '40%', flexGrow: 1},
});
