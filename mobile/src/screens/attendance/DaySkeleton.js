import {Card, Column, Divider, ListSkeleton, Skeleton} from '../../components/index.js';
import {ShiftFiguresSkeleton} from './ShiftFiguresSkeleton.js';

export function DaySkeleton() {
  return (
    <Column>
      <Card>
        <Skeleton width="55%" height={18} />
        <Skeleton width="30%" height={12} />
        <Divider />
        <ShiftFiguresSkeleton />
      </Card>
      <ListSkeleton rowCount={2} />
    </Column>
  );
}
