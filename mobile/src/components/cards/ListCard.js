import {Children, Fragment} from 'react';
import {useStyles} from '../../theme/index.js';
import {Divider} from '../layout/Divider.js';
import {Card} from './Card.js';

export function ListCard({children}) {
  const styles = useStyles(createStyles);
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const createStyles = ({spacing}) => ({
  card: {gap: 0, paddingVertical: spacing.xs},
});
