import {randomBytes} from 'node:crypto';
import {isIP} from 'node:net';
import {ApiError} from '@portico/domain/errors';
import {MAX_WEBHOOK_COUNT, WEBHOOK_TEST_EVENT_TYPE} from '@portico/domain/integrations';
import {createFieldError} from '@portico/domain/validation';
import {assertFound} from '../../platform/database/assertFound.js';
import {recordAuditEvent} from '../audit/service.js';
import {lockOrganisation} from '../organisations/queries.js';
import {buildWebhookActionEvent} from './auditEvents.js';
import {selectDeliveryPage} from './deliveryQueries.js';
import {enqueueDeliveries} from './events.js';
import {deleteWebhook, findWebhook, insertWebhook, selectWebhooks} from './queries.js';

const SECRET_BYTES = 32;

/** Refuses what is plainly not public. A name that resolves to a private address fails on delivery. */
function assertUrlAllowed({allowPrivateWebhooks}, url) {
  if (!URL.canParse(url)) throw createFieldError('url', 'url', 'url must be an http or https URL');
  const {protocol, hostname} = new URL(url);
  const isDomainName = hostname.includes('.') && !isIP(hostname);
  if (!allowPrivateWebhooks && (protocol !== 'https:' || !isDomainName)) {
    throw new ApiError('WEBHOOK_URL_REFUSED', 'url must use https and a public domain name');
  }
}

/** MAX_WEBHOOK_COUNT keeps the list within one page. */
export async function listWebhooks({database, actor}) {
  return {items: await selectWebhooks(database, actor.orgId), nextCursor: null};
}

export async function getWebhook({database, actor}, webhookId) {
  return assertFound(await findWebhook(database, actor.orgId, webhookId), 'webhook');
}

export function createWebhook(context, {url, eventTypes}) {
  const {orgId} = context.actor;
  assertUrlAllowed(context.config, url);
  const secret = `whsec_${randomBytes(SECRET_BYTES).toString('base64')}`;
  return context.transact(async db => {
    await lockOrganisation(db, orgId);
    if ((await selectWebhooks(db, orgId)).length >= MAX_WEBHOOK_COUNT) {
      const max = MAX_WEBHOOK_COUNT;
      throw new ApiError('WEBHOOK_LIMIT_REACHED', `webhook count must be at most ${max}`, {max});
    }
    const webhook = await insertWebhook(db, {
      orgId,
      url,
      eventTypes: [...new Set(eventTypes)],
      encryptedSecret: context.encryption.encrypt(secret),
      createdAt: context.clock.now(),
    });
    await recordAuditEvent(context, db, buildWebhookActionEvent('created', webhook));
    return {...webhook, secret};
  });
}

export function removeWebhook(context, webhookId) {
  return context.transact(async db => {
    const webhook = assertFound(await deleteWebhook(db, context.actor.orgId, webhookId), 'webhook');
    await recordAuditEvent(context, db, buildWebhookActionEvent('deleted', webhook));
  });
}

export function sendTestEvent(context, webhookId) {
  return context.transact(async db => {
    const webhook = assertFound(await findWebhook(db, context.actor.orgId, webhookId), 'webhook');
    const event = {type: WEBHOOK_TEST_EVENT_TYPE, data: {}};
    const [delivery] = await enqueueDeliveries(context, db, [webhookId], event);
    await recordAuditEvent(context, db, buildWebhookActionEvent('tested', webhook));
    return delivery;
  });
}

export async function listDeliveries(context, webhookId, query) {
  await getWebhook(context, webhookId);
  return selectDeliveryPage(context.database, webhookId, query);
}
