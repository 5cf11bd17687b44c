import {api, definePagedQuery} from '../api/index.js';

export const auditApi = api.injectEndpoints({
  endpoints: build => ({
    listAuditEvents: definePagedQuery(build, {
      query: params => ({url: '/audit-events', params}),
      providesTags: ['Audit'],
      // Almost every write adds an event, so a list kept from an earlier visit is stale.
      keepUnusedDataFor: 0,
    }),
  }),
});
