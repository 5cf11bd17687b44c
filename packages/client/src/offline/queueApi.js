import {api} from '../api/index.js';

const ITEM_KINDS = {
  activity: {
    tags: ['Activities'],
    buildRequest: ({values, photo, createdAt}, wasQueued) => ({
      url: '/activities',
      form: {...values, recordedOfflineAt: wasQueued ? createdAt : null, photo},
    }),
  },
  leave: {
    tags: ['Leave', 'Approvals'],
    buildRequest: ({values: {typeName, ...body}}) => ({url: '/leave-requests', body}),
  },
};

export const queueApi = api.injectEndpoints({
  endpoints: build => ({
    sendQueueItem: build.mutation({
      query: ({item, wasQueued}) => ({
        ...ITEM_KINDS[item.kind].buildRequest(item, wasQueued),
        method: 'POST',
        idempotencyKey: item.id,
      }),
      invalidatesTags: (_result, error, {item}) => (error ? [] : ITEM_KINDS[item.kind].tags),
    }),
  }),
});
