import {array, object} from 'yup';
import {NOTIFICATION_CATEGORIES} from '../notifications/index.js';
import {emailField, enumField, formattedField, textField} from '../validation/index.js';
import {LANGUAGES, SIGN_IN_CODE_LENGTH} from './limits.js';

export const MAX_DEVICE_ID_LENGTH = 128;

const isSignInCode = value => value.length === SIGN_IN_CODE_LENGTH && /^\d+$/.test(value);

export const requestCodeSchema = object({
  email: emailField().required(),
  language: enumField(LANGUAGES),
});

export const verifyCodeSchema = object({
  email: emailField().required(),
  code: formattedField('signInCode', `${SIGN_IN_CODE_LENGTH} digits`, isSignInCode).required(),
  deviceId: textField(MAX_DEVICE_ID_LENGTH),
  language: enumField(LANGUAGES),
});

export const preferencesSchema = object({
  language: enumField(LANGUAGES),
  mutedCategories: array(enumField(NOTIFICATION_CATEGORIES).required()).max(
    NOTIFICATION_CATEGORIES.length,
  ),
});
