import {api} from '../api/index.js';

export const kioskApi = api.injectEndpoints({
  endpoints: build => ({
    pairKiosk: build.mutation({query: body => ({url: '/kiosks/pair', method: 'POST', body})}),
    unpairKiosk: build.mutation({query: () => ({url: '/gate/unpair', method: 'POST'})}),
    getOwnKiosk: build.query({query: () => ({url: '/gate/kiosk'})}),
    scanCard: build.mutation({query: body => ({url: '/gate/scan', method: 'POST', body})}),
    checkEntry: build.mutation({query: form => ({url: '/gate/check', method: 'POST', form})}),
  }),
});
