import {ErrorState} from '../states/ErrorState.jsx';
import {ListSkeleton} from '../states/ListSkeleton.jsx';
import {LoadMoreButton} from './LoadMoreButton.jsx';

/** Shows the skeleton, error or empty state of a `usePagedList` result, or else its children. */
export function ListStates({list, skeleton = <ListSkeleton />, emptyState, children}) {
  if (list.isLoading) return skeleton;
  if (list.error && list.items.length === 0 && !list.isEmpty) {
    return <ErrorState error={list.error} onRetry={list.refetch} />;
  }
  if (list.items.length === 0 && !list.hasMore) return emptyState;
  return (
    <>
      {children}
      {list.hasMore && <LoadMoreButton list={list} />}
    </>
  );
}
