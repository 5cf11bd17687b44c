import {recordAuditEvent} from '../audit/service.js';
import {buildKioskChangeEvent} from './auditEvents.js';

export async function recordKioskChange(context, db, change, kiosk) {
  await recordAuditEvent(context, db, buildKioskChangeEvent(change, kiosk));
  context.realtime.publishChange(db, {topics: ['Kiosks', 'Organisation'], orgId: kiosk.orgId});
}
