import {Column, Row, Skeleton} from '../../components/index.js';

const FIGURE_COUNT = 3;

export function ShiftFiguresSkeleton() {
  return (
    <Row justify="space-around">
      {Array.from({length: FIGURE_COUNT}, (_, index) => (
        <Column key={index} align="center">
          <Skeleton width={48} height={18} />
          <Skeleton width={64} height={12} />
        </Column>
      ))}
    </Row>
  );
}
