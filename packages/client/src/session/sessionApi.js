import {api} from '../api/index.js';

export const ME_REQUEST = {url: '/me'};

export function setPerson(person) {
  return api.util.upsertQueryEntries([{endpointName: 'getMe', arg: undefined, value: person}]);
}

/** The `onQueryStarted` of a mutation that replies with the signed-in person. */
export async function storeReturnedPerson(_argument, {dispatch, queryFulfilled}) {
  // The mutation's caller handles its failure.
  const result = await queryFulfilled.catch(() => null);
  if (result) dispatch(setPerson(result.data));
}

export const sessionApi = api.injectEndpoints({
  endpoints: build => ({
    getMe: build.query({
      query: () => ME_REQUEST,
      providesTags: ['Me'],
      extraOptions: {persist: true},
    }),
    updatePreferences: build.mutation({
      query: body => ({url: '/me/preferences', method: 'PATCH', body}),
      onQueryStarted: storeReturnedPerson,
    }),
  }),
});

export function reloadPerson() {
  return sessionApi.endpoints.getMe.initiate(undefined, {subscribe: false, forceRefetch: true});
}

export const selectMeQuery = sessionApi.endpoints.getMe.select();

export const selectPerson = state => selectMeQuery(state).data ?? null;
