import {api, definePagedQuery} from '../api/index.js';

// A new activity is sent through the offline queue.
export const activitiesApi = api.injectEndpoints({
  endpoints: build => ({
    listActivities: definePagedQuery(build, {
      query: () => ({url: '/activities'}),
      providesTags: ['Activities'],
      extraOptions: {persist: true},
    }),
    getActivity: build.query({
      query: ({id, photoSize}) => ({url: `/activities/${id}`, params: {photoSize}}),
    }),
    getTodayActivityCount: build.query({
      query: () => ({url: '/activities/today-count'}),
      providesTags: ['Activities'],
      extraOptions: {persist: true},
    }),
  }),
});
