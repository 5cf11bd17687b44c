import {Skeleton} from '@mantine/core';
import {Card} from '../layout/Card.jsx';
import {CardPair} from '../layout/CardPair.jsx';
import {DetailSkeleton} from './DetailSkeleton.jsx';
import {StatGridSkeleton} from './StatGridSkeleton.jsx';

export function DashboardSkeleton() {
  return (
    <>
      <StatGridSkeleton />
      <CardPair>
        <Card>
          <Skeleton height={20} width="35%" />
          <Skeleton flex={1} mih={180} radius="md" />
        </Card>
        <DetailSkeleton />
      </CardPair>
      <DetailSkeleton />
    </>
  );
}
