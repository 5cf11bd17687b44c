import {decideEntry} from '@portico/domain/gate';
import {getEntryStart} from '@portico/domain/visits';
import {formatZonedTimestamp} from '../../platform/time.js';
import {compareFace, recordFaceCheck} from '../faces/faceCheck.js';
import {notifyAdmins} from '../notifications/service.js';
import {lockPerson} from '../people/queries.js';
import {lockVisit} from '../visits/queries.js';
import {inspectCard} from './inspectCard.js';
import {ALERT_REASONS, buildDenialNotification} from './notifications.js';
import {recordGateEvent} from './recordGateEvent.js';

const RECAPTURE_OUTCOMES = ['poor_quality', 'template_changed'];

/** Whoever holds a card learns only what their result needs: names once the face has matched. */
function describeOutcome(kiosk, visit, {result, reason, tempC = null}) {
  const isAllowed = result === 'allowed';
  return {
    result,
    reason,
    tempC,
    tempLimitC: kiosk.tempLimitC,
    visitorName: isAllowed ? visit.visitorName : null,
    hostName: isAllowed ? visit.hostName : null,
    bookedSiteName: reason === 'wrong_site' && visit ? visit.siteName : null,
    entryStart:
      reason === 'too_early' ? formatZonedTimestamp(getEntryStart(visit), visit.timeZone) : null,
  };
}

async function recordCheckOutcome(context, db, visit, decision) {
  const {kiosk} = context;
  const {id: kioskId, orgId, siteId} = kiosk;
  await recordGateEvent(context, db, visit, {...decision, kioskId, orgId, siteId});
  if (ALERT_REASONS.includes(decision.reason)) {
    await notifyAdmins(context, db, orgId, buildDenialNotification(visit, kiosk, decision));
  }
  return describeOutcome(kiosk, visit, decision);
}

/** Denies and logs a bad card at once. A valid one logs nothing until `checkEntry`. */
export function scanCard(context, {qrPayload}) {
  return context.transact(async db => {
    const {visit, denialReason} = await inspectCard(context, db, qrPayload);
    if (!denialReason) return {result: 'proceed', reason: null};
    return recordCheckOutcome(context, db, visit, {result: 'denied', reason: denialReason});
  });
}

/** The visit can be cancelled, or its visitor's identity changed, while inference runs. */
async function inspectCardUnderLock(context, db, {id, visitorId}, qrPayload) {
  await lockPerson(db, visitorId);
  await lockVisit(db, id);
  return inspectCard(context, db, qrPayload);
}

/** Runs every check and writes one GateEvent. Poor frames write none and ask for a new capture. */
export async function checkEntry(context, {qrPayload, frames, ...reading}) {
  const {orgId, cameraType, tempLimitC} = context.kiosk;
  const denyCard = (db, {visit, denialReason}) =>
    recordCheckOutcome(context, db, visit, {...reading, result: 'denied', reason: denialReason});

  const card = await inspectCard(context, context.database, qrPayload);
  if (card.denialReason) return context.transact(db => denyCard(db, card));

  const comparison = await compareFace(context, {
    personId: card.visit.visitorId,
    orgId,
    purpose: 'gate',
    frames,
    kioskCameraType: cameraType,
  });
  return context.transact(async db => {
    const lockedCard = await inspectCardUnderLock(context, db, card.visit, qrPayload);
    if (lockedCard.denialReason) return denyCard(db, lockedCard);

    const {outcome, error} = await recordFaceCheck(context, db, comparison);
    if (RECAPTURE_OUTCOMES.includes(outcome)) return error;
    const decision = decideEntry({...reading, faceOutcome: outcome, tempLimitC});
    return recordCheckOutcome(context, db, lockedCard.visit, {...reading, ...decision});
  });
}
