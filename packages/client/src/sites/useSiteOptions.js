import {MAX_PAGE_SIZE} from '@portico/domain/validation';
import {useEffect} from 'react';
import {usePagedList} from '../api/index.js';
import {sitesApi} from './sitesApi.js';

/**
 * Every active site, as `sites` and as the `options` of a picker. `emptyLabel` adds a first option
 * whose value is null.
 */
export function useSiteOptions(emptyLabel) {
  const list = usePagedList(sitesApi.endpoints.listSites, {limit: MAX_PAGE_SIZE});

  useEffect(() => {
    if (!list.error) list.loadMore();
  });

  const emptyOptions = emptyLabel ? [{value: null, label: emptyLabel}] : [];
  const siteOptions = list.items.map(site => ({value: site.id, label: site.name}));

  return {
    sites: list.items,
    options: [...emptyOptions, ...siteOptions],
    isEmpty: list.isEmpty,
  };
}
