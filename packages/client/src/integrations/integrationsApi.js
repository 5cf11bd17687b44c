import {api, definePagedQuery} from '../api/index.js';

const getWebhookUrl = id => `/webhooks/${encodeURIComponent(id)}`;

export const integrationsApi = api.injectEndpoints({
  endpoints: build => ({
    listApiKeys: definePagedQuery(build, {
      query: () => ({url: '/api-keys'}),
      providesTags: ['Integrations'],
    }),
    createApiKey: build.mutation({
      query: body => ({url: '/api-keys', method: 'POST', body}),
      invalidatesTags: ['Integrations'],
    }),
    revokeApiKey: build.mutation({
      query: id => ({url: `/api-keys/${id}`, method: 'DELETE'}),
      invalidatesTags: ['Integrations'],
    }),
    listWebhooks: definePagedQuery(build, {
      query: () => ({url: '/webhooks'}),
      providesTags: ['Integrations'],
    }),
    getWebhook: build.query({
      query: id => ({url: getWebhookUrl(id)}),
      providesTags: ['Integrations'],
    }),
    createWebhook: build.mutation({
      query: body => ({url: '/webhooks', method: 'POST', body}),
      invalidatesTags: ['Integrations'],
    }),
    deleteWebhook: build.mutation({
      query: id => ({url: getWebhookUrl(id), method: 'DELETE'}),
      invalidatesTags: ['Integrations'],
    }),
    testWebhook: build.mutation({
      query: id => ({url: `${getWebhookUrl(id)}/test`, method: 'POST'}),
      invalidatesTags: ['Integrations'],
    }),
    listWebhookDeliveries: definePagedQuery(build, {
      query: id => ({url: `${getWebhookUrl(id)}/deliveries`}),
      providesTags: ['Integrations'],
    }),
  }),
});
