import {BUTTON_HEIGHT, RADIUS} from '@portico/client/theme';
import {Column} from '../layout/Column.js';
import {Skeleton} from './Skeleton.js';
import {SkeletonGroup} from './SkeletonGroup.js';

export function FormSkeleton({fieldCount = 4}) {
  return (
    <SkeletonGroup gap="lg">
      {Array.from({length: fieldCount}, (_, index) => (
        <Column key={index} gap="sm">
          <Skeleton width={index % 2 === 0 ? '35%' : '25%'} />
          <Skeleton height={BUTTON_HEIGHT} radius={RADIUS.control} />
        </Column>
      ))}
    </SkeletonGroup>
  );
}
