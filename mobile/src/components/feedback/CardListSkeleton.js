import {Card} from '../cards/Card.js';
import {Divider} from '../layout/Divider.js';
import {RowSkeleton} from './RowSkeleton.js';
import {Skeleton} from './Skeleton.js';
import {SkeletonGroup} from './SkeletonGroup.js';

export function CardListSkeleton({cardCount = 3}) {
  return (
    <SkeletonGroup>
      {Array.from({length: cardCount}, (_, index) => (
        <Card key={index}>
          <RowSkeleton />
          <Divider />
          <Skeleton width="85%" height={12} />
          <Skeleton width="60%" height={12} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
