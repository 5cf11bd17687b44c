import {useStyles} from '../../theme/index.js';
import {ListCard} from '../cards/ListCard.js';
import {RowSkeleton} from './RowSkeleton.js';
import {SkeletonGroup} from './SkeletonGroup.js';

export function ListSkeleton({rowCount = 6}) {
  const styles = useStyles(createStyles);
  return (
    <SkeletonGroup>
      <ListCard>
        {Array.from({length: rowCount}, (_, index) => (
          <RowSkeleton
            key={index}
            titleWidth={index % 2 === 0 ? '55%' : '40%'}
            style={styles.row}
          />
        ))}
      </ListCard>
    </SkeletonGroup>
  );
}

const createStyles = ({spacing}) => ({
  row: {paddingVertical: spacing.md},
});
