import {findCardDenialReason} from '@portico/domain/gate';
import {findFaceCheckRefusal} from '../faces/faceCheck.js';
import {isVisitorBlocked} from '../visitors/blockQueries.js';
import {parseQrPayload} from '../visits/qrPayload.js';
import {findVisit} from '../visits/queries.js';

async function readVisitorRestrictions(db, {orgId, visitorId}) {
  const faceRefusal = await findFaceCheckRefusal(db, {personId: visitorId, orgId});
  return {
    isBlocked: await isVisitorBlocked(db, orgId, visitorId),
    isFaceLocked: faceRefusal?.code === 'FACE_LOCKED',
  };
}

/**
 * Returns `{visit, denialReason}` for a scanned QR code; `denialReason` is null for a valid card.
 * `visit` is null unless it belongs to the kiosk's organisation.
 */
export async function inspectCard({encryption, kiosk, clock}, db, qrPayload) {
  const {visitId, qrToken} = parseQrPayload(encryption, qrPayload) ?? {};
  const visit = visitId ? await findVisit(db, visitId) : null;
  const restrictions = visit?.visitorId && (await readVisitorRestrictions(db, visit));
  return {
    visit: visit?.orgId === kiosk.orgId ? visit : null,
    denialReason: findCardDenialReason(
      {visit, qrToken, ...restrictions},
      kiosk.siteId,
      clock.now(),
    ),
  };
}
