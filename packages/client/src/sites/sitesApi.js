import {api, definePagedQuery} from '../api/index.js';

export const sitesApi = api.injectEndpoints({
  endpoints: build => ({
    listSites: definePagedQuery(build, {
      query: params => ({url: '/sites', params}),
      providesTags: ['Sites'],
      extraOptions: {persist: true},
    }),
    createSite: build.mutation({
      query: body => ({url: '/sites', method: 'POST', body}),
      invalidatesTags: ['Sites'],
    }),
    updateSite: build.mutation({
      query: ({id, ...body}) => ({url: `/sites/${id}`, method: 'PUT', body}),
      invalidatesTags: ['Sites'],
    }),
    removeSite: build.mutation({
      query: id => ({url: `/sites/${id}`, method: 'DELETE'}),
      invalidatesTags: ['Sites', 'Kiosks'],
    }),
    restoreSite: build.mutation({
      query: id => ({url: `/sites/${id}/restore`, method: 'POST'}),
      invalidatesTags: ['Sites'],
    }),
  }),
});
