import {api, definePagedQuery} from '../api/index.js';

const CALENDAR_TAGS = ['Leave', 'Attendance', 'Organisation'];

/** Creates the record, or replaces it when it has an id. */
function buildSaveRequest(url, {id, ...body}) {
  return id ? {url: `${url}/${id}`, method: 'PUT', body} : {url, method: 'POST', body};
}

export const leavePolicyApi = api.injectEndpoints({
  endpoints: build => ({
    listLeaveTypes: definePagedQuery(build, {
      query: () => ({url: '/leave-types', params: {includeArchived: true}}),
      providesTags: ['Leave'],
    }),
    saveLeaveType: build.mutation({
      query: leaveType => buildSaveRequest('/leave-types', leaveType),
      invalidatesTags: ['Leave'],
    }),
    removeLeaveType: build.mutation({
      query: id => ({url: `/leave-types/${id}`, method: 'DELETE'}),
      invalidatesTags: ['Leave'],
    }),
    restoreLeaveType: build.mutation({
      query: id => ({url: `/leave-types/${id}/restore`, method: 'POST'}),
      invalidatesTags: ['Leave'],
    }),
    listHolidays: definePagedQuery(build, {
      query: params => ({url: '/holidays', params}),
      providesTags: ['Leave'],
    }),
    saveHoliday: build.mutation({
      query: holiday => buildSaveRequest('/holidays', holiday),
      invalidatesTags: CALENDAR_TAGS,
    }),
    removeHoliday: build.mutation({
      query: id => ({url: `/holidays/${id}`, method: 'DELETE'}),
      invalidatesTags: CALENDAR_TAGS,
    }),
    updateWorkingWeek: build.mutation({
      query: body => ({url: '/working-week', method: 'PUT', body}),
      invalidatesTags: CALENDAR_TAGS,
    }),
  }),
});
