import {object} from 'yup';
import {enumField, nameField, numberField, pageQuerySchema} from '../validation/index.js';
import {FACE_CONSENT_VERSION} from './limits.js';

export const CAMERA_TYPES = ['phone', 'webcam'];
/** The outcomes that admins review, and whose frame is kept as evidence. */
export const FLAGGED_OUTCOMES = ['spoof', 'mismatch'];
export const WEBCAM_STATUSES = ['pending', 'allowed', 'refused'];
export const MAX_WEBCAM_LABEL_LENGTH = 100;
// Each duplicate holds two portraits.
const MAX_DUPLICATE_PAGE_SIZE = 10;

/** `version` is that of the text which the client showed. */
export const consentSchema = object({
  decision: enumField(['granted', 'declined']).default('granted'),
  version: numberField(1, Number.MAX_SAFE_INTEGER).integer().default(FACE_CONSENT_VERSION),
});

export const enrolmentSchema = object({
  cameraType: enumField(CAMERA_TYPES).default('phone'),
});

export const webcamRequestSchema = object({
  label: nameField(MAX_WEBCAM_LABEL_LENGTH).nullable().default(null),
});

export const securityDecisionSchema = object({
  decision: enumField(['allowed', 'refused']).required(),
});

export const attemptListQuerySchema = pageQuerySchema.shape({
  outcome: enumField(FLAGGED_OUTCOMES),
});

export const duplicateListQuerySchema = pageQuerySchema.shape({
  limit: numberField(1, MAX_DUPLICATE_PAGE_SIZE).integer().default(MAX_DUPLICATE_PAGE_SIZE),
});

export const webcamListQuerySchema = pageQuerySchema.shape({
  status: enumField(WEBCAM_STATUSES).default('pending'),
});
