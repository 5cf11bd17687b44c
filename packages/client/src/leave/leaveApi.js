import {api, definePagedQuery} from '../api/index.js';

// A new request is sent through the offline queue.
export const leaveApi = api.injectEndpoints({
  endpoints: build => ({
    getLeaveBalances: build.query({
      query: year => ({url: '/leave-balances', params: {year}}),
      providesTags: ['Leave'],
      extraOptions: {persist: true},
    }),
    getLeaveCalendar: build.query({
      query: month => ({url: '/leave-calendar', params: {month}}),
      providesTags: ['Leave'],
      extraOptions: {persist: true},
    }),
    listLeaveRequests: definePagedQuery(build, {
      query: () => ({url: '/leave-requests'}),
      providesTags: ['Leave'],
      extraOptions: {persist: true},
    }),
    getLeaveRequest: build.query({
      query: id => ({url: `/leave-requests/${id}`}),
      providesTags: ['Leave'],
      extraOptions: {persist: true},
    }),
    cancelLeaveRequest: build.mutation({
      query: id => ({url: `/leave-requests/${id}/cancel`, method: 'POST'}),
      invalidatesTags: ['Leave', 'Approvals', 'Attendance'],
    }),
  }),
});
