import {usePagedList} from '../api/index.js';
import {describeWebhook} from './describeWebhook.js';
import {integrationsApi} from './integrationsApi.js';

export function useWebhookList() {
  return usePagedList(integrationsApi.endpoints.listWebhooks, undefined, {
    mapItem: describeWebhook,
  });
}
