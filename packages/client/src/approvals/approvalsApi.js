import {SUBJECT_TOPICS} from '@portico/domain/approvals';
import {api, definePagedQuery} from '../api/index.js';

export const approvalsApi = api.injectEndpoints({
  endpoints: build => ({
    getApprovalCounts: build.query({
      query: () => ({url: '/approvals/counts'}),
      providesTags: ['Approvals'],
      extraOptions: {persist: true},
    }),
    listApprovals: definePagedQuery(build, {
      query: params => ({url: '/approvals', params}),
      providesTags: ['Approvals', 'GovIds'],
      extraOptions: {persist: true},
    }),
    getApproval: build.query({
      query: ({subject, id}) => ({url: `/approvals/${subject}/${id}`}),
      providesTags: ['Approvals', 'GovIds'],
    }),
    decideRequest: build.mutation({
      query: ({subject, subjectId, ...body}) => ({
        url: `/approvals/${subject}/${subjectId}/decision`,
        method: 'POST',
        body,
      }),
      invalidatesTags: (_result, _error, {subject}) => ['Approvals', SUBJECT_TOPICS[subject]],
    }),
    listApprovalChains: build.query({
      query: () => ({url: '/approval-chains'}),
      providesTags: ['ApprovalChains', 'Employees'],
    }),
    updateApprovalChain: build.mutation({
      query: ({subject, ...body}) => ({url: `/approval-chains/${subject}`, method: 'PUT', body}),
      invalidatesTags: ['ApprovalChains', 'Organisation'],
    }),
  }),
});
