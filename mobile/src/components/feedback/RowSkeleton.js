import {StyleSheet} from 'react-native';
import {Column} from '../layout/Column.js';
import {Row} from '../layout/Row.js';
import {Skeleton} from './Skeleton.js';

export function RowSkeleton({titleWidth = '55%', style}) {
  return (
    <Row style={style}>
      <Skeleton width={40} height={40} radius={20} />
      <Column gap="sm" style={styles.texts}>
        <Skeleton width={titleWidth} />
        <Skeleton width="75%" height={10} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: {flex: 1},
});
