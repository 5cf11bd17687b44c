import {Card, Column, RowSkeleton, Skeleton, SkeletonGroup} from '../../components/index.js';

export function QrCardSkeleton() {
  return (
    <Card>
      <SkeletonGroup gap="xl">
        <RowSkeleton />
        <Column gap="lg" align="center">
          <Skeleton width={240} height={240} radius={12} />
          <Skeleton width="50%" height={18} />
          <Skeleton width="35%" />
        </Column>
      </SkeletonGroup>
    </Card>
  );
}
