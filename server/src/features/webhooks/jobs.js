import {WEBHOOK_TEST_EVENT_TYPE} from '@portico/domain/integrations';
import {Webhook} from 'standardwebhooks';
import {MAX_JOB_ATTEMPTS} from '../../platform/jobQueue.js';
import {addDuration} from '../../platform/time.js';
import {deleteDeliveriesBefore, findPendingDelivery, recordAttempt} from './deliveryQueries.js';
import {postWebhook} from './postWebhook.js';

export const DELIVERY_JOB = 'deliver-webhook';
const DELIVERY_RETENTION_DAYS = 30;

function buildSignatureHeaders({encryption, clock}, {id, payload, encryptedSecret}) {
  const signer = new Webhook(encryption.decrypt(encryptedSecret).toString());
  const timestamp = clock.now();
  return {
    'webhook-id': id,
    'webhook-timestamp': Math.floor(timestamp.getTime() / 1000),
    'webhook-signature': signer.sign(id, timestamp, payload),
  };
}

function getStatusAfterAttempt({eventType, attemptCount}, {failureReason}) {
  if (!failureReason) return 'delivered';
  const maxAttemptCount = eventType === WEBHOOK_TEST_EVENT_TYPE ? 1 : MAX_JOB_ATTEMPTS;
  return attemptCount + 1 < maxAttemptCount ? 'pending' : 'failed';
}

async function deliverWebhook(context, {deliveryId}) {
  const delivery = await findPendingDelivery(context.database, deliveryId);
  if (!delivery) return;
  const outcome = await postWebhook({
    url: delivery.url,
    payload: delivery.payload,
    headers: buildSignatureHeaders(context, delivery),
    allowPrivateIPAddress: context.config.allowPrivateWebhooks,
  });
  const status = getStatusAfterAttempt(delivery, outcome);
  await context.transact(async db => {
    await recordAttempt(db, deliveryId, {...outcome, status, at: context.clock.now()});
    context.realtime.publishChange(db, {topics: ['Integrations'], orgId: delivery.orgId});
  });
  // Throwing makes the job queue retry with backoff.
  if (status === 'pending')
    throw new Error(`delivery ${deliveryId} failed: ${outcome.failureReason}`);
}

function deleteOldDeliveries({database, clock}) {
  return deleteDeliveriesBefore(
    database,
    addDuration(clock.now(), {days: -DELIVERY_RETENTION_DAYS}),
  );
}

export const jobs = [
  {name: DELIVERY_JOB, run: deliverWebhook},
  {name: 'delete-old-webhook-deliveries', cron: '25 2 * * *', run: deleteOldDeliveries},
];
