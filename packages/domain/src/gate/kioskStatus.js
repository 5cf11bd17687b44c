import moment from 'moment';
import {KIOSK_HEARTBEAT_SECONDS} from './limits.js';

const OFFLINE_AFTER_SECONDS = 4 * KIOSK_HEARTBEAT_SECONDS;

/** Returns 'online', 'offline', 'revoked' or 'unpaired'. */
export function getKioskStatus({pairedAt, revokedAt, lastSeenAt}, now) {
  if (revokedAt) return 'revoked';
  if (!pairedAt) return 'unpaired';
  return moment(now).diff(lastSeenAt, 'seconds') <= OFFLINE_AFTER_SECONDS ? 'online' : 'offline';
}
