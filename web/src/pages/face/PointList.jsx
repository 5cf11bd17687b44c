import {Card, ListRow, RowList} from '../../components/index.js';

export function PointList({title, points}) {
  return (
    <Card title={title} py={title ? undefined : 'sm'}>
      <RowList>
        {points.map(({message, ...point}) => (
          <ListRow key={point.title} {...point} subtitle={message} />
        ))}
      </RowList>
    </Card>
  );
}
