import {
  ConfirmationSheet,
  EmptyState,
  FilterChips,
  PagedList,
  Text,
} from '../../../components/index.js';
import {AttemptDetails} from './AttemptDetails.js';
import {QueueCard} from './QueueCard.js';

/** `children` go above the items. */
export function QueueList({
  queue: {list, description, filter, emptyState, confirmation},
  children,
}) {
  const header = (
    <>
      {filter && <FilterChips {...filter} />}
      {children}
      {list.items.length > 0 && <Text color="textSecondary">{description}</Text>}
    </>
  );

  return (
    <>
      <PagedList
        list={list}
        header={header}
        isGrouped={false}
        emptyState={<EmptyState {...emptyState} />}
        renderItem={item => <QueueCard item={item} />}
      />
      <ConfirmationSheet confirmation={confirmation}>
        {confirmation.attemptId && <AttemptDetails attemptId={confirmation.attemptId} />}
      </ConfirmationSheet>
    </>
  );
}
