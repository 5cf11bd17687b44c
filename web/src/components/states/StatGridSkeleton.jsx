import {Group, Skeleton} from '@mantine/core';
import {Card} from '../layout/Card.jsx';
import {StatGrid} from '../layout/StatGrid.jsx';

export function StatGridSkeleton({cardCount = 4}) {
  return (
    <StatGrid>
      {Array.from({length: cardCount}, (_, index) => (
        <Card key={index} component="div" aria-busy="true">
          <Group justify="space-between" wrap="nowrap">
            <Skeleton height={14} width="45%" />
            <Skeleton circle height={40} />
          </Group>
          <Skeleton height={36} width={56} radius="sm" />
        </Card>
      ))}
    </StatGrid>
  );
}
