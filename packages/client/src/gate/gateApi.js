import {api, definePagedQuery} from '../api/index.js';

export const gateApi = api.injectEndpoints({
  endpoints: build => ({
    listKiosks: definePagedQuery(build, {
      query: params => ({url: '/kiosks', params}),
      providesTags: ['Kiosks'],
    }),
    createKiosk: build.mutation({
      query: body => ({url: '/kiosks', method: 'POST', body}),
      invalidatesTags: ['Kiosks'],
    }),
    updateKiosk: build.mutation({
      query: ({id, ...body}) => ({url: `/kiosks/${id}`, method: 'PUT', body}),
      invalidatesTags: ['Kiosks'],
    }),
    renewPairingCode: build.mutation({
      query: id => ({url: `/kiosks/${id}/pairing-code`, method: 'POST'}),
    }),
    revokeKiosk: build.mutation({
      query: id => ({url: `/kiosks/${id}/revoke`, method: 'POST'}),
      invalidatesTags: ['Kiosks'],
    }),
    removeKiosk: build.mutation({
      query: id => ({url: `/kiosks/${id}`, method: 'DELETE'}),
      invalidatesTags: ['Kiosks'],
    }),
    listGateEvents: definePagedQuery(build, {
      query: params => ({url: '/gate-events', params}),
      providesTags: ['Gate'],
    }),
    // Persisted, since an evacuation can take the site's network down.
    listPeopleOnSite: definePagedQuery(build, {
      query: params => ({url: '/on-site', params}),
      providesTags: ['Attendance', 'Visits'],
      extraOptions: {persist: true},
    }),
    getRollCall: build.query({query: params => ({url: '/on-site/roll-call', params})}),
    checkInManually: build.mutation({
      query: ({id, ...body}) => ({url: `/visits/${id}/manual-check-in`, method: 'POST', body}),
      invalidatesTags: ['Gate', 'Visits'],
    }),
  }),
});
