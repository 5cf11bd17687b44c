import {api, definePagedQuery} from '../api/index.js';

// Uploading and storing 20,000 rows can exceed the usual request timeout.
const IMPORT_TIMEOUT_MS = 120000;

function buildImportRequest(form) {
  return {url: '/invitations/import', method: 'POST', form, timeoutMs: IMPORT_TIMEOUT_MS};
}

export const employeesApi = api.injectEndpoints({
  endpoints: build => ({
    listEmployees: definePagedQuery(build, {
      query: params => ({url: '/employees', params}),
      providesTags: ['Employees'],
    }),
    getEmployee: build.query({
      query: id => ({url: `/employees/${encodeURIComponent(id)}`}),
      providesTags: ['Employees'],
    }),
    updateEmployee: build.mutation({
      query: ({id, ...body}) => ({url: `/employees/${id}`, method: 'PUT', body}),
      invalidatesTags: ['Employees', 'Me'],
    }),
    deactivateEmployee: build.mutation({
      query: id => ({url: `/employees/${id}/deactivate`, method: 'POST'}),
      invalidatesTags: ['Employees', 'Me'],
    }),
    reactivateEmployee: build.mutation({
      query: id => ({url: `/employees/${id}/reactivate`, method: 'POST'}),
      invalidatesTags: ['Employees', 'Me'],
    }),
    listInvitations: definePagedQuery(build, {
      query: params => ({url: '/invitations', params}),
      providesTags: ['Employees'],
    }),
    createInvitation: build.mutation({
      query: body => ({url: '/invitations', method: 'POST', body}),
      invalidatesTags: ['Employees'],
    }),
    resendInvitation: build.mutation({
      query: id => ({url: `/invitations/${id}/resend`, method: 'POST'}),
      invalidatesTags: ['Employees'],
    }),
    revokeInvitation: build.mutation({
      query: id => ({url: `/invitations/${id}`, method: 'DELETE'}),
      invalidatesTags: ['Employees'],
    }),
    previewEmployeeImport: build.mutation({
      query: file => buildImportRequest({dryRun: true, file}),
    }),
    importEmployees: build.mutation({
      query: file => buildImportRequest({file}),
      invalidatesTags: ['Employees'],
    }),
  }),
});
