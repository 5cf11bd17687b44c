import {api} from '../api/index.js';

export const organisationApi = api.injectEndpoints({
  endpoints: build => ({
    listTimeZones: build.query({query: () => ({url: '/time-zones'})}),
    getOrganisation: build.query({
      query: () => ({url: '/organisation'}),
      providesTags: ['Organisation'],
    }),
    getSetupStatus: build.query({
      query: () => ({url: '/organisation/setup'}),
      providesTags: ['Organisation', 'Sites', 'Employees', 'Kiosks', 'ApprovalChains'],
    }),
    createOrganisation: build.mutation({
      query: body => ({url: '/organisations', method: 'POST', body}),
      invalidatesTags: ['Me'],
    }),
    updateOrganisation: build.mutation({
      query: body => ({url: '/organisation', method: 'PUT', body}),
      invalidatesTags: ['Organisation', 'Me'],
    }),
    closeOrganisation: build.mutation({query: () => ({url: '/organisation', method: 'DELETE'})}),
  }),
});
