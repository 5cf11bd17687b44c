import {api, definePagedQuery} from '../api/index.js';

const CALENDAR_TAGS = ['Attendance', 'Leave'];
const SHEET_TAGS = [...CALENDAR_TAGS, 'Employees'];

export const attendanceApi = api.injectEndpoints({
  endpoints: build => ({
    getToday: build.query({
      query: () => ({url: '/attendance/today'}),
      providesTags: CALENDAR_TAGS,
      extraOptions: {persist: true},
    }),
    precheckMark: build.mutation({
      query: body => ({url: '/attendance/precheck', method: 'POST', body}),
    }),
    markAttendance: build.mutation({
      query: ({idempotencyKey, ...form}) => ({
        url: '/attendance/mark',
        method: 'POST',
        form,
        idempotencyKey,
      }),
      invalidatesTags: ['Attendance'],
    }),
    getAttendanceMonth: build.query({
      query: ({month, personId}) => ({url: `/attendance/months/${month}`, params: {personId}}),
      providesTags: [...CALENDAR_TAGS, 'Regularisations'],
      extraOptions: {persist: true},
    }),
    getAttendanceDay: build.query({
      query: ({date, personId}) => ({url: `/attendance/days/${date}`, params: {personId}}),
      providesTags: [...CALENDAR_TAGS, 'Regularisations'],
    }),
    listTeamDay: definePagedQuery(build, {
      query: params => ({url: '/attendance/team', params}),
      providesTags: SHEET_TAGS,
    }),
    listDaySheet: definePagedQuery(build, {
      query: ({date, ...params}) => ({url: `/attendance/sheet/days/${date}`, params}),
      providesTags: SHEET_TAGS,
    }),
    listMonthSheet: definePagedQuery(build, {
      query: ({month, ...params}) => ({url: `/attendance/sheet/months/${month}`, params}),
      providesTags: SHEET_TAGS,
    }),
    getAttendanceTotals: build.query({
      query: params => ({url: '/attendance/totals', params}),
      providesTags: ['Attendance'],
    }),
    correctAttendance: build.mutation({
      query: body => ({url: '/attendance/corrections', method: 'POST', body}),
      invalidatesTags: ['Attendance', 'Audit'],
    }),
  }),
});
