import {DetailSkeleton} from './DetailSkeleton.jsx';
import {ErrorState} from './ErrorState.jsx';

/** Calls `children(data)` once an RTK Query result has data; until then shows a skeleton or error. */
export function QueryView({query, skeleton = <DetailSkeleton />, children}) {
  // `data` outlives a change of argument; `currentData` does not, so it decides after a failure.
  const data = query.error && 'currentData' in query && !query.currentData ? undefined : query.data;
  if (data !== undefined) return children(data);
  if (query.error && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return skeleton;
}
