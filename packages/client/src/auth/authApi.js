import {api} from '../api/index.js';

export const authApi = api.injectEndpoints({
  endpoints: build => ({
    requestSignInCode: build.mutation({query: body => ({url: '/auth/code', method: 'POST', body})}),
    verifySignInCode: build.mutation({
      query: body => ({url: '/auth/verify', method: 'POST', body}),
    }),
  }),
});
