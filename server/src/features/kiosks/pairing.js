import {ApiError} from '@portico/domain/errors';
import {PAIRING_CODE_LENGTH, PAIRING_CODE_TTL_MINUTES} from '@portico/domain/gate';
import {generateReadableCode} from '../../platform/readableCode.js';
import {addDuration, formatZonedTimestamp} from '../../platform/time.js';
import {createToken, hashToken, TOKEN_PREFIXES} from '../../platform/tokens.js';
import * as queries from './queries.js';
import {recordKioskChange} from './recordKioskChange.js';

// A code has about 40 bits, so this many guesses within its lifetime do not find one.
const ADDRESS_LIMIT = {
  name: 'kiosk-pairing',
  count: 300,
  windowSeconds: 60 * PAIRING_CODE_TTL_MINUTES,
};

function hashPairingCode({encryption}, pairingCode) {
  return encryption.computeHmac('kiosk-pairing-code', pairingCode);
}

/** What a paired device shows. `currentTime` gives it the site's UTC offset. */
function describeOwnKiosk({clock}, {id, name, siteName, organisationName, tempLimitC, timeZone}) {
  const currentTime = formatZonedTimestamp(clock.now(), timeZone);
  return {id, name, siteName, organisationName, tempLimitC, currentTime};
}

/** Replaces any earlier code. A paired device keeps working until another redeems the new one. */
export async function issuePairingCode(context, db, kioskId) {
  const pairingCode = generateReadableCode(PAIRING_CODE_LENGTH);
  await queries.setPairingCode(db, kioskId, {
    codeHash: hashPairingCode(context, pairingCode),
    expiresAt: addDuration(context.clock.now(), {minutes: PAIRING_CODE_TTL_MINUTES}),
  });
  return pairingCode;
}

export async function pairKiosk(context, {pairingCode, deviceId}, ipAddress) {
  await context.rateLimiter.consume(ADDRESS_LIMIT, ipAddress);
  const token = createToken(TOKEN_PREFIXES.kiosk);
  return context.transact(async db => {
    const pairedRow = await queries.redeemPairingCode(db, {
      codeHash: hashPairingCode(context, pairingCode),
      tokenHash: hashToken(token),
      deviceId,
      currentTime: context.clock.now(),
    });
    if (!pairedRow) {
      throw new ApiError('PAIRING_CODE_INVALID', 'pairingCode is unknown, used or expired');
    }
    const kiosk = await queries.findKiosk(db, pairedRow.orgId, pairedRow.id);
    // The code authorises a pairing, so a session that came with the request is not its actor.
    await recordKioskChange({...context, actor: null, apiKey: null}, db, 'paired', kiosk);
    return {token, kiosk: describeOwnKiosk(context, kiosk)};
  });
}

export async function findKioskCaller({database}, token) {
  return {kiosk: await queries.findKioskByToken(database, hashToken(token))};
}

export async function recordHeartbeat(context) {
  await queries.setLastSeenAt(context.database, context.kiosk.id, context.clock.now());
  return describeOwnKiosk(context, context.kiosk);
}

export function unpairKiosk(context) {
  return context.transact(async db => {
    await queries.setRevokedAt(db, context.kiosk.id, context.clock.now());
    await recordKioskChange(context, db, 'unpaired', context.kiosk);
  });
}
