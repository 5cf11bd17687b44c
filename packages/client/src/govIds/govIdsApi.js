import {api, definePagedQuery} from '../api/index.js';
import {selectPerson, setPerson} from '../session/index.js';

// A phone's document scanner returns several megabytes per side.
const UPLOAD_TIMEOUT_MS = 120_000;

/** Updates the person at once, so that the status screen never shows the previous ID. */
async function storeReturnedGovId(_form, {dispatch, getState, queryFulfilled}) {
  // The mutation's caller handles its failure.
  const result = await queryFulfilled.catch(() => null);
  if (result) dispatch(setPerson({...selectPerson(getState()), govId: result.data}));
}

export const govIdsApi = api.injectEndpoints({
  endpoints: build => ({
    submitGovId: build.mutation({
      query: form => ({url: '/me/gov-id', method: 'POST', form, timeoutMs: UPLOAD_TIMEOUT_MS}),
      onQueryStarted: storeReturnedGovId,
      invalidatesTags: ['Visits'],
    }),
    listIdReviews: definePagedQuery(build, {
      query: () => ({url: '/gov-id-reviews'}),
      providesTags: ['GovIds'],
    }),
    // It has no tag, because the server audits each request as a view of the scan.
    getIdReview: build.query({
      query: id => ({url: `/gov-ids/${id}/review`}),
      keepUnusedDataFor: 0,
    }),
    compareIdNumber: build.mutation({
      query: ({id, ...body}) => ({url: `/gov-ids/${id}/compare-number`, method: 'POST', body}),
    }),
    decideIdReview: build.mutation({
      query: ({id, ...body}) => ({url: `/gov-ids/${id}/review`, method: 'POST', body}),
      invalidatesTags: ['GovIds', 'Visits', 'Approvals', 'Security'],
    }),
  }),
});
