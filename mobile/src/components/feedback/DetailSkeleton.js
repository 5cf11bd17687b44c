import {Card} from '../cards/Card.js';
import {Column} from '../layout/Column.js';
import {ListSkeleton} from './ListSkeleton.js';
import {Skeleton} from './Skeleton.js';

export function DetailSkeleton() {
  return (
    <Column>
      <Card>
        <Column align="center">
          <Skeleton width={80} height={80} radius={40} />
          <Skeleton width="50%" height={18} />
          <Skeleton width="35%" />
        </Column>
      </Card>
      <ListSkeleton rowCount={3} />
    </Column>
  );
}
