import {api, definePagedQuery} from '../api/index.js';

const CHANGED_TAGS = ['Regularisations', 'Approvals'];

export const regularisationApi = api.injectEndpoints({
  endpoints: build => ({
    listRegularisations: definePagedQuery(build, {
      query: () => ({url: '/regularisations'}),
      providesTags: ['Regularisations'],
      extraOptions: {persist: true},
    }),
    getRegularisationSuggestions: build.query({
      query: () => ({url: '/regularisations/suggestions'}),
      providesTags: ['Regularisations', 'Attendance', 'Leave'],
      extraOptions: {persist: true},
    }),
    getRegularisation: build.query({
      query: id => ({url: `/regularisations/${encodeURIComponent(id)}`}),
      providesTags: ['Regularisations'],
    }),
    submitRegularisation: build.mutation({
      query: body => ({url: '/regularisations', method: 'POST', body}),
      invalidatesTags: CHANGED_TAGS,
    }),
    cancelRegularisation: build.mutation({
      query: id => ({url: `/regularisations/${id}/cancel`, method: 'POST'}),
      invalidatesTags: CHANGED_TAGS,
    }),
  }),
});
