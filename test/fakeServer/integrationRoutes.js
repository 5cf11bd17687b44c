import {
  apiKeySchema,
  exportQuerySchema,
  WEBHOOK_TEST_EVENT_TYPE,
  webhookSchema,
} from '@portico/domain/integrations';
import {validateInput} from '@portico/domain/validation';
import {buildSinglePage, filterRecords, getRecord} from './records.js';

const omitOwner = ({orgId, webhookId, ...record}) => record;

function registerApiKeyRoutes(fake) {
  const apiKeys = [];

  fake.addRoute('GET /api-keys', 'admin', ({actor: {orgId}}) =>
    buildSinglePage(filterRecords(apiKeys, {orgId}).map(omitOwner)),
  );

  fake.addRoute('POST /api-keys', 'admin', ({actor: {orgId}, body}) => {
    const token = `pk_${fake.createId()}`;
    const apiKey = {
      ...validateInput(apiKeySchema, body),
      id: fake.createId(),
      tokenSuffix: token.slice(-4),
      createdAt: fake.clock.now(),
      lastUsedAt: null,
    };
    apiKeys.unshift({...apiKey, orgId});
    return {...apiKey, token};
  });

  fake.addRoute('DELETE /api-keys/:id', 'admin', ({actor: {orgId}, params: {id}}) => {
    apiKeys.splice(apiKeys.indexOf(getRecord(apiKeys, {orgId, id})), 1);
  });
}

function registerWebhookRoutes(fake) {
  const webhooks = [];
  const deliveries = [];
  const getWebhook = ({actor, params}) => getRecord(webhooks, {orgId: actor.orgId, id: params.id});

  fake.addRoute('GET /webhooks', 'admin', ({actor: {orgId}}) =>
    buildSinglePage(filterRecords(webhooks, {orgId}).map(omitOwner)),
  );

  fake.addRoute('POST /webhooks', 'admin', ({actor: {orgId}, body}) => {
    const webhook = {
      ...validateInput(webhookSchema, body),
      id: fake.createId(),
      createdAt: fake.clock.now(),
      lastDeliveryStatus: null,
    };
    webhooks.push({...webhook, orgId});
    return {...webhook, secret: `whsec_${fake.createId()}`};
  });

  fake.addRoute('GET /webhooks/:id', 'admin', request => omitOwner(getWebhook(request)));

  fake.addRoute('DELETE /webhooks/:id', 'admin', request => {
    webhooks.splice(webhooks.indexOf(getWebhook(request)), 1);
  });

  fake.addRoute('POST /webhooks/:id/test', 'admin', request => {
    const webhook = Object.assign(getWebhook(request), {lastDeliveryStatus: 'pending'});
    const delivery = {
      id: fake.createId(),
      sequenceNumber: deliveries.length + 1,
      eventType: WEBHOOK_TEST_EVENT_TYPE,
      status: 'pending',
      attemptCount: 0,
      responseStatus: null,
      failureReason: null,
      createdAt: fake.clock.now(),
      lastAttemptAt: null,
    };
    deliveries.unshift({...delivery, webhookId: webhook.id});
    return delivery;
  });

  fake.addRoute('GET /webhooks/:id/deliveries', 'admin', request =>
    buildSinglePage(filterRecords(deliveries, {webhookId: getWebhook(request).id}).map(omitOwner)),
  );
}

export function registerIntegrationRoutes(fake) {
  registerApiKeyRoutes(fake);
  registerWebhookRoutes(fake);

  // The phone saves an export without reading it, so only the query is checked.
  fake.addRoute('GET /exports/:dataset', 'admin', ({query}) => {
    validateInput(exportQuerySchema, query);
    return [];
  });
}
