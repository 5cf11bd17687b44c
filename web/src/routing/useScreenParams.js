import {useParams, useSearchParams} from 'react-router';

/**
 * Returns `[params, setParams]`: the path and query parameters as one object, and a function that
 * merges changes into the query string without adding a history entry.
 */
export function useScreenParams() {
  const pathParams = useParams();
  const [searchParams, setSearchParams] = useSearchParams();
  const queryParams = Object.fromEntries(searchParams);

  function setParams(changes) {
    const entries = Object.entries({...queryParams, ...changes}).filter(([, value]) => value);
    setSearchParams(entries, {replace: true, preventScrollReset: true});
  }

  return [{...queryParams, ...pathParams}, setParams];
}
