import {Row, Skeleton, SkeletonGroup} from '../../components/index.js';

const WEEK_COUNT = 5;
const DAYS_PER_WEEK = 7;

export function MonthCalendarSkeleton() {
  return (
    <SkeletonGroup gap="sm">
      {Array.from({length: WEEK_COUNT}, (_, weekIndex) => (
        <Row key={weekIndex} gap="xs" justify="space-between">
          {Array.from({length: DAYS_PER_WEEK}, (_, dayIndex) => (
            <Skeleton key={dayIndex} width="12%" height={46} radius={12} />
          ))}
        </Row>
      ))}
      <Skeleton width="70%" height={24} radius={12} />
    </SkeletonGroup>
  );
}
