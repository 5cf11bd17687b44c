import {api} from '../api/index.js';
import {storeReturnedPerson} from '../session/index.js';

export const accountApi = api.injectEndpoints({
  endpoints: build => ({
    acceptInvitation: build.mutation({
      query: id => ({url: `/invitations/${id}/accept`, method: 'POST'}),
      onQueryStarted: storeReturnedPerson,
      // After a failure, the refetch removes an invitation that was revoked meanwhile.
      invalidatesTags: ['Me'],
    }),
    declineInvitation: build.mutation({
      query: id => ({url: `/invitations/${id}/decline`, method: 'POST'}),
      onQueryStarted: storeReturnedPerson,
      invalidatesTags: ['Me'],
    }),
  }),
});
