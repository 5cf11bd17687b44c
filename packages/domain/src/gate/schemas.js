import {object} from 'yup';
import {MAX_DEVICE_ID_LENGTH} from '../accounts/index.js';
import {CAMERA_TYPES} from '../face/index.js';
import {
  dateField,
  enumField,
  formattedField,
  nameField,
  numberField,
  pageQuerySchema,
  textField,
  uuidField,
} from '../validation/index.js';
import {
  DENIAL_REASONS,
  GATE_RESULTS,
  MANUAL_TEMPERATURE_REASON,
  OVERRIDE_REASON,
} from './entryRules.js';
import {
  GUARD_PIN_LENGTH,
  MAX_OVERRIDE_COMMENT_LENGTH,
  MAX_QR_PAYLOAD_LENGTH,
  MAX_TEMPERATURE_C,
  MIN_TEMPERATURE_C,
  PAIRING_CODE_LENGTH,
} from './limits.js';
import {roundTemperature, TEMPERATURE_SOURCES} from './temperature.js';

export const ON_SITE_KINDS = ['employee', 'visitor'];

const PAIRING_CODE_PATTERN = new RegExp(`^[A-Z0-9]{${PAIRING_CODE_LENGTH}}$`);
const GUARD_PIN_PATTERN = new RegExp(`^\\d{${GUARD_PIN_LENGTH}}$`);

const pairingCode = formattedField(
  'pairingCode',
  `${PAIRING_CODE_LENGTH} letters or digits`,
  value => PAIRING_CODE_PATTERN.test(value),
)
  .transform(value =>
    typeof value === 'string' ? value.replace(/[\s-]/g, '').toUpperCase() : value,
  )
  .required();

const tempC = numberField(MIN_TEMPERATURE_C, MAX_TEMPERATURE_C)
  .transform(value => (Number.isFinite(value) ? roundTemperature(value) : value))
  .required();

export const kioskSettingsSchema = object({
  name: nameField().required(),
  cameraType: enumField(CAMERA_TYPES).default('phone'),
});

export const createKioskSchema = kioskSettingsSchema.shape({siteId: uuidField().required()});

export const pairKioskSchema = object({
  pairingCode,
  deviceId: textField(MAX_DEVICE_ID_LENGTH).required(),
});

/** The PIN stays on the device; the server never sees it. */
export const guardPinSchema = object({
  pin: formattedField('guardPin', `${GUARD_PIN_LENGTH} digits`, value =>
    GUARD_PIN_PATTERN.test(value),
  ).required(),
  pinConfirmation: formattedField(
    'pinConfirmation',
    'equal to pin',
    (value, {parent}) => value === parent.pin,
  ).required(),
});

export const kioskSetupSchema = guardPinSchema.shape({pairingCode});

export const manualTemperatureSchema = object({tempC});

export const gateScanSchema = object({qrPayload: textField(MAX_QR_PAYLOAD_LENGTH).required()});

export const gateCheckSchema = gateScanSchema.shape({
  tempC,
  temperatureSource: enumField(TEMPERATURE_SOURCES).required(),
});

export const manualCheckInSchema = object({
  comment: textField(MAX_OVERRIDE_COMMENT_LENGTH).required(),
});

export const gateLogQuerySchema = pageQuerySchema.shape({
  siteId: uuidField(),
  result: enumField(GATE_RESULTS),
  reason: enumField([...DENIAL_REASONS, MANUAL_TEMPERATURE_REASON, OVERRIDE_REASON]),
  date: dateField(),
});

export const rollCallQuerySchema = object({siteId: uuidField()});

export const onSiteQuerySchema = pageQuerySchema.shape({
  siteId: uuidField(),
  kind: enumField(ON_SITE_KINDS),
});
