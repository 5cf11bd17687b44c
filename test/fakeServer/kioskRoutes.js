import {ApiError} from '@portico/domain/errors';
import {
  createKioskSchema,
  getKioskStatus,
  kioskSettingsSchema,
  pairKioskSchema,
} from '@portico/domain/gate';
import {validateInput} from '@portico/domain/validation';
import moment from 'moment-timezone';
import {buildSinglePage, filterRecords, getRecord} from './records.js';

export function formatSiteTime(instant, {timeZone}) {
  return moment.tz(instant, timeZone).format('YYYY-MM-DDTHH:mm:ss.SSSZ');
}

function describeKiosk({clock}, kiosk) {
  const {id, name, site, cameraType, pairedAt, lastSeenAt} = kiosk;
  const status = getKioskStatus(kiosk, clock.now());
  return {id, name, siteId: site.id, siteName: site.name, cameraType, pairedAt, lastSeenAt, status};
}

function describeOwnKiosk({state, clock}, {id, name, orgId, site}) {
  const {name: organisationName, tempLimitC} = getRecord(state.organisations, {id: orgId});
  const currentTime = formatSiteTime(clock.now(), site);
  return {id, name, siteName: site.name, organisationName, tempLimitC, currentTime};
}

export function registerKioskRoutes(fake) {
  const state = Object.assign(fake.state, {kiosks: []});
  const getKiosk = ({actor, params}) =>
    getRecord(state.kiosks, {orgId: actor.orgId, id: params.id});
  fake.hooks.describeSetup.push(orgId => ({
    hasKiosk: filterRecords(state.kiosks, {orgId}).some(kiosk => kiosk.token),
  }));

  function issuePairingCode(kiosk) {
    kiosk.pairingCode = `H4TW${fake.createId().slice(-4).replaceAll('0', 'K')}`;
    return {...describeKiosk(fake, kiosk), pairingCode: kiosk.pairingCode};
  }

  function revokeKiosk(kiosk) {
    state.callersByToken.delete(kiosk.token);
    Object.assign(kiosk, {token: null, pairingCode: null, revokedAt: fake.clock.now()});
  }

  fake.addRoute('GET /kiosks', 'admin', ({actor: {orgId}}) =>
    buildSinglePage(filterRecords(state.kiosks, {orgId}).map(kiosk => describeKiosk(fake, kiosk))),
  );

  fake.addRoute('POST /kiosks', 'admin', ({actor: {orgId}, body}) => {
    const {siteId, ...settings} = validateInput(createKioskSchema, body);
    const site = getRecord(state.sites, {orgId, id: siteId});
    const kiosk = {...settings, id: fake.createId(), orgId, site, pairedAt: null, lastSeenAt: null};
    state.kiosks.push(kiosk);
    return issuePairingCode(kiosk);
  });

  fake.addRoute('PUT /kiosks/:id', 'admin', request =>
    describeKiosk(
      fake,
      Object.assign(getKiosk(request), validateInput(kioskSettingsSchema, request.body)),
    ),
  );

  fake.addRoute('DELETE /kiosks/:id', 'admin', request => {
    revokeKiosk(getKiosk(request));
    state.kiosks.splice(state.kiosks.indexOf(getKiosk(request)), 1);
  });

  fake.addRoute('POST /kiosks/pair', 'public', ({body}) => {
    const {pairingCode} = validateInput(pairKioskSchema, body);
    const [kiosk] = filterRecords(state.kiosks, {pairingCode});
    if (!kiosk) throw new ApiError('PAIRING_CODE_INVALID', 'pairingCode is unknown or used');
    revokeKiosk(kiosk);
    const pairedAt = fake.clock.now();
    const token = `pk_${fake.createId()}`;
    Object.assign(kiosk, {token, pairedAt, lastSeenAt: pairedAt, revokedAt: null});
    state.callersByToken.set(token, {kiosk});
    return {token, kiosk: describeOwnKiosk(fake, kiosk)};
  });

  fake.addRoute('POST /kiosks/:id/pairing-code', 'admin', request =>
    issuePairingCode(getKiosk(request)),
  );
  fake.addRoute('POST /kiosks/:id/revoke', 'admin', request => revokeKiosk(getKiosk(request)));
  fake.addRoute('GET /gate/kiosk', 'kiosk', ({kiosk}) => describeOwnKiosk(fake, kiosk));
  fake.addRoute('POST /gate/unpair', 'kiosk', ({kiosk}) => revokeKiosk(kiosk));
}
