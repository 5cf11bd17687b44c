import {array, object} from 'yup';
import {MAX_EMPLOYEE_NUMBER_LENGTH} from '../organisations/index.js';
import {
  dateField,
  emailField,
  enumField,
  formattedField,
  nameField,
  uuidField,
} from '../validation/index.js';
import {API_KEY_SCOPES, EXPORT_FORMATS, WEBHOOK_EVENT_TYPES} from './catalogue.js';

const MAX_URL_LENGTH = 2000;
const HTTP_URL_PATTERN = /^https?:\/\/[^\s/?#@]+([/?]\S*)?$/i;

function selectionField(values) {
  return array(enumField(values).required()).min(1).max(values.length).required();
}

export const exportQuerySchema = object({
  format: enumField(EXPORT_FORMATS).default('csv'),
  from: dateField().nullable(),
  to: dateField()
    .nullable()
    .test('dateOrder', 'to must not be before from', (to, {parent}) => !(to && to < parent.from)),
  siteId: uuidField().nullable(),
});

export const apiKeySchema = object({
  name: nameField().required(),
  scopes: selectionField(API_KEY_SCOPES),
});

export const webhookSchema = object({
  url: formattedField('url', 'an http or https URL', url => HTTP_URL_PATTERN.test(url))
    .max(MAX_URL_LENGTH)
    .required(),
  eventTypes: selectionField(WEBHOOK_EVENT_TYPES),
});

// An API key cannot set roles: it could otherwise make an admin and exceed its scopes.
export const apiEmployeeChangesSchema = object({
  name: nameField(),
  employeeNumber: nameField(MAX_EMPLOYEE_NUMBER_LENGTH).nullable(),
  managerId: uuidField().nullable(),
});

export const apiNewEmployeeSchema = apiEmployeeChangesSchema.shape({
  email: emailField().required(),
  name: nameField().required(),
});
