import {getKioskStatus} from '@portico/domain/gate';
import {assertFound} from '../../platform/database/assertFound.js';
import {findSite} from '../sites/queries.js';
import {issuePairingCode} from './pairing.js';
import * as queries from './queries.js';
import {recordKioskChange} from './recordKioskChange.js';

function describeKiosk({clock}, kiosk) {
  const {id, name, siteId, siteName, cameraType, pairedAt, lastSeenAt} = kiosk;
  const status = getKioskStatus(kiosk, clock.now());
  return {id, name, siteId, siteName, cameraType, pairedAt, lastSeenAt, status};
}

async function getKiosk({actor}, db, kioskId) {
  return assertFound(await queries.findKiosk(db, actor.orgId, kioskId), 'kiosk');
}

export async function listKiosks(context, query) {
  const page = await queries.selectKioskPage(context.database, context.actor.orgId, query);
  return {...page, items: page.items.map(kiosk => describeKiosk(context, kiosk))};
}

export function createKiosk(context, input) {
  const {orgId} = context.actor;
  return context.transact(async db => {
    const site = await findSite(db, orgId, input.siteId);
    assertFound(site && !site.archivedAt, 'site');
    const {id} = await queries.insertKiosk(db, {...input, orgId, createdAt: context.clock.now()});
    const kiosk = await getKiosk(context, db, id);
    await recordKioskChange(context, db, 'created', kiosk);
    return {...describeKiosk(context, kiosk), pairingCode: await issuePairingCode(context, db, id)};
  });
}

export function editKiosk(context, kioskId, input) {
  return context.transact(async db => {
    const kiosk = {...(await getKiosk(context, db, kioskId)), ...input};
    await queries.updateKiosk(db, kioskId, input);
    await recordKioskChange(context, db, 'updated', kiosk);
    return describeKiosk(context, kiosk);
  });
}

export function renewPairingCode(context, kioskId) {
  return context.transact(async db => {
    const kiosk = await getKiosk(context, db, kioskId);
    const pairingCode = await issuePairingCode(context, db, kioskId);
    await recordKioskChange(context, db, 'code_issued', kiosk);
    return {...describeKiosk(context, kiosk), pairingCode};
  });
}

export function revokeKiosk(context, kioskId) {
  return context.transact(async db => {
    const kiosk = await getKiosk(context, db, kioskId);
    await queries.setRevokedAt(db, kioskId, context.clock.now());
    await recordKioskChange(context, db, 'revoked', kiosk);
  });
}

export function removeKiosk(context, kioskId) {
  return context.transact(async db => {
    const kiosk = await getKiosk(context, db, kioskId);
    await queries.deleteOrArchiveKiosk(db, kioskId, context.clock.now());
    await recordKioskChange(context, db, 'removed', kiosk);
  });
}

export async function removeSiteKiosks({clock, realtime}, db, site) {
  await queries.archiveSiteKiosks(db, site.id, clock.now());
  realtime.publishChange(db, {topics: ['Kiosks'], orgId: site.orgId});
}
