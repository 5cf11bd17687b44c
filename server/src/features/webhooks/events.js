import {findDatasetRecord} from '../datasets/queries.js';
import {insertDeliveries} from './deliveryQueries.js';
import {DELIVERY_JOB} from './jobs.js';
import {listSubscribedWebhookIds} from './queries.js';

const DATASET_NAMES_BY_EVENT_PREFIX = {
  attendance: 'attendance',
  leave: 'leave',
  gate: 'gate-events',
};

export async function enqueueDeliveries({clock, jobs}, db, webhookIds, {type, data}) {
  const deliveries = await insertDeliveries(db, webhookIds, {type, timestamp: clock.now(), data});
  const dataList = deliveries.map(({id}) => ({deliveryId: id}));
  await jobs.enqueue(db, DELIVERY_JOB, dataList);
  return deliveries;
}

/** Queues the record's current state for each webhook that subscribes to the event type. */
export async function emitWebhookEvent(context, db, {orgId, type, recordId}) {
  const webhookIds = await listSubscribedWebhookIds(db, orgId, type);
  if (webhookIds.length === 0) return;
  const datasetName = DATASET_NAMES_BY_EVENT_PREFIX[type.split('.')[0]];
  const scope = {datasetName, orgId, currentTime: context.clock.now()};
  const data = await findDatasetRecord(db, scope, recordId);
  await enqueueDeliveries(context, db, webhookIds, {type, data});
}
