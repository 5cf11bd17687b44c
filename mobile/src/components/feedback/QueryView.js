import {ErrorState} from './ErrorState.js';
import {ListSkeleton} from './ListSkeleton.js';

/** Renders `children(data)` once a query has data, and its loading or error state until then. */
export function QueryView({query, skeleton = <ListSkeleton />, children}) {
  // RTK Query's `data` keeps the reply for the previous arguments; `currentData` does not.
  const data = 'currentData' in query ? query.currentData : query.data;

  if (data !== undefined) return children(data);
  if (query.error && !query.isFetching)
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  return skeleton;
}
