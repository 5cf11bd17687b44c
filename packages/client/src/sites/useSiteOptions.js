import {MAX_PAGE_SIZE} from '@portico/domain/validation';
import {useEffect} from 'react';
import {usePagedList} from '../api/index.js';
import {sitesApi} from './sitesApi.js';

/** Every active site, as `sites` and as the `options` of a picker. */
export function useSiteOptions() {
  const list = usePagedList(sitesApi.endpoints.listSites, {limit: MAX_PAGE_SIZE});

  useEffect(() => {
    if (!list.error) list.loadMore();
  });

  return {
    sites: list.items,
    options: list.items.map(site => ({value: site.id, label: site.name})),
    isLoading: list.isLoading,
  };
}
