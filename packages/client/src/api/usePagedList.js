import {useMemo} from 'react';

/**
 * The loaded pages of a `definePagedQuery` endpoint as one list. `mapItem` turns each item into
 * its view model. With `keepPreviousItems`, as for a search box, the items of the previous
 * `params` stay until the new ones arrive.
 */
export function usePagedList(endpoint, params, options = {}) {
  const {skip = false, mapItem, keepPreviousItems = false} = options;
  const query = endpoint.useInfiniteQuery(params, {skip});
  const data = keepPreviousItems && !query.error ? query.data : query.currentData;
  const items = useMemo(() => data?.pages.flatMap(page => page.items) ?? [], [data]);

  async function refetch() {
    if (!query.isUninitialized) await query.refetch();
  }

  function loadMore() {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  return {
    items: mapItem ? items.map(item => mapItem(item)) : items,
    firstPage: data?.pages[0],
    isLoading: !data && query.isFetching,
    isFetching: query.isFetching,
    isEmpty: Boolean(data) && items.length === 0,
    error: query.isFetching ? undefined : query.error,
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    loadMore,
    refetch,
  };
}
