import {createHash, randomBytes} from 'node:crypto';

const TOKEN_BYTES = 32;

export const TOKEN_PREFIXES = {session: 'ps_', kiosk: 'pk_', apiKey: 'pa_'};

export function createToken(prefix) {
  return prefix + randomBytes(TOKEN_BYTES).toString('base64url');
}

/** An unkeyed hash suffices because a token has 256 bits of entropy. */
export function hashToken(token) {
  return createHash('sha256').update(token).digest();
}
