/** An endpoint for a keyset-paginated `{items, nextCursor}` route. Read it with `usePagedList`. */
export function definePagedQuery(build, {query, ...definition}) {
  return build.infiniteQuery({
    ...definition,
    infiniteQueryOptions: {
      initialPageParam: '',
      getNextPageParam: lastPage => lastPage.nextCursor,
    },
    query({queryArg, pageParam}) {
      const request = query(queryArg);
      return {...request, params: {...request.params, cursor: pageParam}};
    },
  });
}
