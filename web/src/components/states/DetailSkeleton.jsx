import {Skeleton} from '@mantine/core';
import {Card} from '../layout/Card.jsx';
import {ListSkeleton} from './ListSkeleton.jsx';

export function DetailSkeleton() {
  return (
    <Card>
      <Skeleton height={20} width="35%" />
      <ListSkeleton rowCount={4} />
    </Card>
  );
}
