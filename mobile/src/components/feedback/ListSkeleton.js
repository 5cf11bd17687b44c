import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStyles} from '../../theme/index.js';
import {ListCard} from '../cards/ListCard.js';
import {Column} from '../layout/Column.js';
import {Row} from '../layout/Row.js';
import {Skeleton} from './Skeleton.js';

export function ListSkeleton({rowCount = 6}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View accessible aria-busy accessibilityLabel={t('common.loading')}>
      <ListCard>
        {Array.from({length: rowCount}, (_, index) => (
          <Row key={index} style={styles.row}>
            <Skeleton width={40} height={40} radius={20} />
            <Column gap="sm" style={styles.texts}>
              <Skeleton width={index % 2 === 0 ? '55%' : '40%'} />
              <Skeleton width="75%" height={10} />
            </Column>
          </Row>
        ))}
      </ListCard>
    </View>
  );
}

const createStyles = ({spacing}) => ({
  row: {paddingVertical: spacing.md},
  texts: {flex: 1},
});
