import {api, definePagedQuery} from '../api/index.js';

export const notificationsApi = api.injectEndpoints({
  endpoints: build => ({
    listNotifications: definePagedQuery(build, {
      query: () => ({url: '/notifications'}),
      providesTags: ['Notifications'],
      extraOptions: {persist: true},
    }),
    getUnreadNotificationCount: build.query({
      query: () => ({url: '/notifications/unread-count'}),
      providesTags: ['Notifications'],
      extraOptions: {persist: true},
    }),
    markNotificationRead: build.mutation({
      query: id => ({url: `/notifications/${id}/read`, method: 'POST'}),
      invalidatesTags: ['Notifications'],
    }),
    markAllNotificationsRead: build.mutation({
      query: () => ({url: '/notifications/read-all', method: 'POST'}),
      invalidatesTags: ['Notifications'],
    }),
  }),
});
