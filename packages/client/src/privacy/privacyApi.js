import {api, definePagedQuery} from '../api/index.js';

export const privacyApi = api.injectEndpoints({
  endpoints: build => ({
    requestAccountDeletion: build.mutation({
      query: () => ({url: '/me/deletion-request', method: 'POST'}),
      invalidatesTags: request => (request?.status === 'done' ? [] : ['Me', 'Deletions']),
    }),
    cancelAccountDeletion: build.mutation({
      query: () => ({url: '/me/deletion-request', method: 'DELETE'}),
      invalidatesTags: ['Me', 'Deletions'],
    }),
    listDeletionRequests: definePagedQuery(build, {
      query: () => ({url: '/deletion-requests'}),
      providesTags: ['Deletions'],
    }),
    confirmDeletionRequest: build.mutation({
      query: id => ({url: `/deletion-requests/${id}/confirm`, method: 'POST'}),
      invalidatesTags: ['Deletions', 'Employees'],
    }),
  }),
});
