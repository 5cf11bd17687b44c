import {EmptyState, ListCard, ListRow} from '../../components/index.js';
import {useAnnouncement} from '../../hooks/useAnnouncement.js';

export function ShiftChoice({choice, onChoose}) {
  useAnnouncement(choice.title);
  return (
    <>
      <EmptyState illustration="clock" title={choice.title} message={choice.message} />
      {choice.options.map(({punchType, ...row}) => (
        <ListCard key={punchType}>
          <ListRow {...row} onPress={() => onChoose(punchType)} />
        </ListCard>
      ))}
    </>
  );
}
