import {api, definePagedQuery} from '../api/index.js';

const createDecisionRequest = (listName, decision) => id => ({
  url: `/security/${listName}/${id}/decision`,
  method: 'POST',
  body: {decision},
});

const DECISION_REQUESTS = {
  unlock: personId => ({url: `/security/locks/${personId}`, method: 'DELETE'}),
  allowDuplicate: createDecisionRequest('duplicates', 'allowed'),
  refuseDuplicate: createDecisionRequest('duplicates', 'refused'),
  allowWebcam: createDecisionRequest('webcams', 'allowed'),
  refuseWebcam: createDecisionRequest('webcams', 'refused'),
  reset: personId => ({url: `/security/employees/${personId}/reset`, method: 'POST'}),
  refuseReset: personId => ({url: `/security/reset-requests/${personId}`, method: 'DELETE'}),
};

function defineSecurityList(build, listName) {
  return definePagedQuery(build, {
    query: params => ({url: `/security/${listName}`, params}),
    providesTags: ['Security'],
  });
}

export const securityApi = api.injectEndpoints({
  endpoints: build => ({
    getSecuritySummary: build.query({
      query: () => ({url: '/security/summary'}),
      providesTags: ['Security', 'GovIds'],
    }),
    getFaceAttempt: build.query({
      query: id => ({url: `/security/attempts/${id}`}),
      providesTags: ['Security'],
    }),
    listFaceAttempts: defineSecurityList(build, 'attempts'),
    listFaceLocks: defineSecurityList(build, 'locks'),
    listDuplicateFaces: defineSecurityList(build, 'duplicates'),
    listWebcams: defineSecurityList(build, 'webcams'),
    listResetRequests: defineSecurityList(build, 'reset-requests'),
    decideSecurityItem: build.mutation({
      query: ({decision, id}) => DECISION_REQUESTS[decision](id),
      invalidatesTags: ['Security', 'Employees', 'Audit', 'Me'],
    }),
  }),
});
