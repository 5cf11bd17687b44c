export const CAPTURE_FRAME_COUNT = 3;
export const MIN_MATCH_SCORE = 0.8;
/** The engine maps the liveness threshold of each camera to this score. */
export const MIN_LIVENESS_SCORE = 0.5;
export const MAX_DAILY_ENROLMENT_TRIES = 5;
export const MAX_FAILED_FACE_ATTEMPTS = 5;
export const FAILED_ATTEMPT_WINDOW_MINUTES = 60;
export const EVIDENCE_RETENTION_DAYS = 30;
export const MAX_PENDING_WEBCAM_REQUESTS = 3;

/** Increment when the meaning of the consent text changes: everyone is then asked again. */
export const FACE_CONSENT_VERSION = 1;
