import {ListCard, ListRow} from '../../components/index.js';

export function PointList({points}) {
  return (
    <ListCard>
      {points.map(({icon, tone, title, message}) => (
        <ListRow key={title} accessible icon={icon} tone={tone} title={title} subtitle={message} />
      ))}
    </ListCard>
  );
}
