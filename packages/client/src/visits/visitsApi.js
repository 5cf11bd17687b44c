import {api, definePagedQuery} from '../api/index.js';
import {storeReturnedPerson} from '../session/index.js';

function defineVisitList(build, url, extraOptions) {
  return definePagedQuery(build, {
    query: params => ({url, params}),
    providesTags: ['Visits'],
    extraOptions,
  });
}

function defineVisitAction(build, action) {
  return build.mutation({
    query: ({id, body}) => ({url: `/visits/${id}/${action}`, method: 'POST', body}),
    invalidatesTags: ['Visits', 'Approvals', 'Gate'],
  });
}

export const visitsApi = api.injectEndpoints({
  endpoints: build => ({
    saveVisitorProfile: build.mutation({
      query: body => ({url: '/me/visitor-profile', method: 'PUT', body}),
      onQueryStarted: storeReturnedPerson,
      invalidatesTags: ['Visits'],
    }),

    getBookingOrganisation: build.query({
      query: code => ({url: '/booking/organisation', params: {code}}),
    }),
    searchHosts: build.query({query: params => ({url: '/booking/hosts', params})}),
    listSlots: build.query({query: params => ({url: '/booking/slots', params})}),
    bookVisit: build.mutation({
      query: body => ({url: '/visits', method: 'POST', body}),
      invalidatesTags: ['Visits', 'Me'],
    }),

    // A visitor's own visits persist so that the QR card opens offline. The code admits nobody
    // without the visitor's face.
    listOwnVisits: defineVisitList(build, '/visits', {persist: true}),
    getOwnVisit: build.query({
      query: id => ({url: `/visits/${id}`}),
      providesTags: ['Visits'],
      extraOptions: {persist: true},
    }),
    listHostedVisits: defineVisitList(build, '/hosted-visits'),
    listOrganisationVisits: defineVisitList(build, '/organisation/visits'),
    getHostedVisit: build.query({query: id => ({url: `/visits/${id}`}), providesTags: ['Visits']}),

    rescheduleVisit: defineVisitAction(build, 'reschedule'),
    cancelVisit: defineVisitAction(build, 'cancel'),
    checkOutVisit: defineVisitAction(build, 'check-out'),
    closeVisit: defineVisitAction(build, 'close'),

    listVisitorBlocks: definePagedQuery(build, {
      query: () => ({url: '/visitor-blocks'}),
      providesTags: ['Security'],
    }),
    blockVisitor: build.mutation({
      query: body => ({url: '/visitor-blocks', method: 'POST', body}),
      invalidatesTags: ['Security', 'Visits', 'Approvals'],
    }),
    unblockVisitor: build.mutation({
      query: id => ({url: `/visitor-blocks/${id}`, method: 'DELETE'}),
      invalidatesTags: ['Security', 'Visits', 'Approvals'],
    }),
  }),
});
