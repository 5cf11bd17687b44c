import {
  assertManualCheckInAllowed,
  decideEntry,
  findCardDenialReason,
  gateCheckSchema,
  gateLogQuerySchema,
  gateScanSchema,
  manualCheckInSchema,
  OVERRIDE_REASON,
} from '@portico/domain/gate';
import {validateInput} from '@portico/domain/validation';
import {getEntryStart} from '@portico/domain/visits';
import {checkFace, findFaceCheckRefusal} from './faceChecks.js';
import {formatSiteTime, registerKioskRoutes} from './kioskRoutes.js';
import {notifyPerson} from './notificationRoutes.js';
import {buildSinglePage, filterRecords, getRecord} from './records.js';
import {checkInVisit, findVisit, isVisitorBlocked, parseQrPayload} from './visitRecords.js';

function inspectCard(fake, kiosk, qrPayload) {
  const {visitId, qrToken} = parseQrPayload(qrPayload) ?? {};
  const visit = visitId ? findVisit(fake, visitId) : null;
  const restrictions = visit && {
    isBlocked: isVisitorBlocked(fake, visit.orgId, visit.visitorId),
    isFaceLocked:
      findFaceCheckRefusal(fake, {personId: visit.visitorId, orgId: visit.orgId})?.code ===
      'FACE_LOCKED',
  };
  const card = {visit, qrToken, ...restrictions};
  return {visit, reason: findCardDenialReason(card, kiosk.site.id, fake.clock.now())};
}

function recordGateEvent(fake, site, visit, event) {
  fake.state.gateEvents.unshift({
    id: fake.createId(),
    orgId: site.orgId,
    siteId: site.id,
    siteName: site.name,
    at: formatSiteTime(fake.clock.now(), site),
    visitId: visit?.id ?? null,
    visitorName: visit?.visitorName ?? null,
    visitorCompany: visit?.visitorCompany ?? null,
    hostName: visit?.hostName ?? null,
    faceMatch: null,
    tempC: null,
    temperatureSource: null,
    kioskName: null,
    overrideByName: null,
    overrideComment: null,
    ...event,
  });
  if (event.result !== 'allowed') return;
  checkInVisit(fake, visit);
  notifyPerson(fake, visit.hostId, {
    kind: 'gate.arrived',
    category: 'visits',
    title: `${visit.visitorName} has arrived`,
    body: `Your visitor is at ${site.name} and on the way to you.`,
    target: {type: 'hostedVisit', id: visit.id},
  });
}

function recordCheckOutcome(fake, kiosk, visit, decision) {
  recordGateEvent(fake, kiosk.site, visit, {...decision, kioskName: kiosk.name});
  const {result, reason, tempC = null} = decision;
  return {
    result,
    reason,
    tempC,
    tempLimitC: getRecord(fake.state.organisations, {id: kiosk.orgId}).tempLimitC,
    visitorName: result === 'allowed' ? visit.visitorName : null,
    hostName: result === 'allowed' ? visit.hostName : null,
    bookedSiteName: reason === 'wrong_site' ? visit.siteName : null,
    entryStart: reason === 'too_early' ? formatSiteTime(getEntryStart(visit), visit) : null,
  };
}

export function registerGateRoutes(fake) {
  const state = Object.assign(fake.state, {gateEvents: []});
  registerKioskRoutes(fake);

  fake.addRoute('POST /gate/scan', 'kiosk', ({kiosk, body}) => {
    const {visit, reason} = inspectCard(fake, kiosk, validateInput(gateScanSchema, body).qrPayload);
    if (!reason) return {result: 'proceed', reason};
    return recordCheckOutcome(fake, kiosk, visit, {result: 'denied', reason});
  });

  fake.addRoute('POST /gate/check', 'kiosk', async ({kiosk, body}) => {
    const {qrPayload, ...reading} = validateInput(gateCheckSchema, body);
    const {visit, reason} = inspectCard(fake, kiosk, qrPayload);
    if (reason)
      return recordCheckOutcome(fake, kiosk, visit, {...reading, result: 'denied', reason});

    const subject = {personId: visit.visitorId, orgId: kiosk.orgId};
    const {outcome, error} = await checkFace(fake, {
      ...subject,
      purpose: 'gate',
      frames: body.frames,
    });
    if (outcome === 'poor_quality') throw error;
    const {tempLimitC} = getRecord(state.organisations, {id: kiosk.orgId});
    const decision = decideEntry({...reading, faceOutcome: outcome, tempLimitC});
    return recordCheckOutcome(fake, kiosk, visit, {...reading, ...decision});
  });

  fake.addRoute('POST /visits/:id/manual-check-in', 'admin', ({actor, params, body}) => {
    const {comment} = validateInput(manualCheckInSchema, body);
    const visit = findVisit(fake, getRecord(state.visits, {orgId: actor.orgId, id: params.id}).id);
    assertManualCheckInAllowed(visit, fake.clock.now());
    const decision = {result: 'allowed', reason: OVERRIDE_REASON};
    const override = {overrideByName: actor.name, overrideComment: comment};
    recordGateEvent(fake, getRecord(state.sites, {id: visit.siteId}), visit, {
      ...decision,
      ...override,
    });
    return decision;
  });

  fake.addRoute('GET /gate-events', 'admin', ({actor, query}) => {
    const {limit, date = '', ...criteria} = validateInput(gateLogQuerySchema, query);
    const events = filterRecords(state.gateEvents, {...criteria, orgId: actor.orgId})
      .filter(event => event.at.startsWith(date))
      .map(({orgId, siteId, ...event}) => event);
    return buildSinglePage(events);
  });
}
