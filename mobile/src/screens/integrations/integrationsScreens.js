import {ApiKeyFormScreen} from './ApiKeyFormScreen.js';
import {IntegrationsScreen} from './IntegrationsScreen.js';
import {WebhookDetailScreen} from './WebhookDetailScreen.js';
import {WebhookFormScreen} from './WebhookFormScreen.js';

const audiences = ['admin'];

export const integrationsScreens = [
  {name: 'Integrations', component: IntegrationsScreen, audiences, path: 'admin/integrations'},
  {name: 'ApiKeyForm', component: ApiKeyFormScreen, audiences},
  {name: 'WebhookForm', component: WebhookFormScreen, audiences},
  {name: 'WebhookDetail', component: WebhookDetailScreen, audiences},
];
