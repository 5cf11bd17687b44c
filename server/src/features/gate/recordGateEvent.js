import {notifyPeople} from '../notifications/service.js';
import {checkInVisit} from '../visits/presence.js';
import {emitWebhookEvent} from '../webhooks/events.js';
import {buildArrivalNotification} from './notifications.js';
import {insertGateEvent} from './queries.js';

/** Stores a GateEvent. One that allows entry also checks the visit in and tells its host. */
export async function recordGateEvent(context, db, visit, event) {
  const {orgId, result} = event;
  const {id} = await insertGateEvent(db, {...event, visitId: visit?.id, at: context.clock.now()});
  if (result === 'allowed') {
    await checkInVisit(context, db, visit);
    await notifyPeople(context, db, [visit.hostId], buildArrivalNotification(visit));
  }
  await emitWebhookEvent(context, db, {orgId, type: `gate.${result}`, recordId: id});
  context.realtime.publishChange(db, {topics: ['Gate'], orgId});
}
