export const PAIRING_CODE_LENGTH = 8;
export const PAIRING_CODE_TTL_MINUTES = 10;
export const KIOSK_HEARTBEAT_SECONDS = 30;
export const GUARD_PIN_LENGTH = 4;
export const MIN_TEMPERATURE_C = 30;
export const MAX_TEMPERATURE_C = 45;
/** The most text that a QR code holds. */
export const MAX_QR_PAYLOAD_LENGTH = 4296;
export const MAX_OVERRIDE_COMMENT_LENGTH = 500;
