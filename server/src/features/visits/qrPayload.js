import {randomBytes, timingSafeEqual} from 'node:crypto';

const TOKEN_BYTES = 12;
// Half of the HMAC keeps the QR code coarse enough for a kiosk's front camera.
const SIGNATURE_BYTES = 16;
const PAYLOAD_PATTERN = /^PV1\.([0-9a-f-]{36})\.([\w-]{16})\.[\w-]{22}$/;

export function createQrToken() {
  return randomBytes(TOKEN_BYTES).toString('base64url');
}

/** The text of a visit's QR code: `PV1.<visit id>.<qrToken>.<signature>`. */
export function createQrPayload(encryption, {id, qrToken}) {
  const content = `PV1.${id}.${qrToken}`;
  const signature = encryption.computeHmac('visit-qr', content).subarray(0, SIGNATURE_BYTES);
  return `${content}.${signature.toString('base64url')}`;
}

/** Returns `{visitId, qrToken}`, or null unless this server signed qrPayload. */
export function parseQrPayload(encryption, qrPayload) {
  const match = PAYLOAD_PATTERN.exec(qrPayload);
  if (!match) return null;
  const [, visitId, qrToken] = match;
  const expectedPayload = createQrPayload(encryption, {id: visitId, qrToken});
  const isAuthentic = timingSafeEqual(Buffer.from(qrPayload), Buffer.from(expectedPayload));
  return isAuthentic ? {visitId, qrToken} : null;
}
