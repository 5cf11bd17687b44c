import {DATA_TOPICS} from '@portico/domain/realtime';
import {createApi} from '@reduxjs/toolkit/query/react';
import {runBaseQuery} from './runBaseQuery.js';

const STALE_AFTER_SECONDS = 30;

/** Features add their endpoints with `api.injectEndpoints`. */
export const api = createApi({
  baseQuery: runBaseQuery,
  tagTypes: DATA_TOPICS,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: STALE_AFTER_SECONDS,
  endpoints: () => ({}),
});
