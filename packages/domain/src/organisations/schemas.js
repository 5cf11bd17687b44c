import {array, boolean, object} from 'yup';
import {ROLES} from '../accounts/index.js';
import {
  dateField,
  emailField,
  enumField,
  nameField,
  numberField,
  pageQuerySchema,
  textField,
  uuidField,
} from '../validation/index.js';
import {
  MAX_EMPLOYEE_NUMBER_LENGTH,
  MAX_SITE_RADIUS_M,
  MAX_TEMP_LIMIT_C,
  MIN_SITE_RADIUS_M,
  MIN_TEMP_LIMIT_C,
} from './limits.js';

const MAX_SEARCH_LENGTH = 100;
const MAX_TIME_ZONE_LENGTH = 64;

// The server also checks the name against the IANA database, which clients do not bundle.
const timeZoneField = textField(MAX_TIME_ZONE_LENGTH);
const rolesField = array(enumField(ROLES).required()).max(ROLES.length);

export const createOrganisationSchema = object({
  name: nameField().required(),
  adminName: nameField().required(),
  timeZone: timeZoneField.required(),
});

export const updateOrganisationSchema = object({
  name: nameField().required(),
  timeZone: timeZoneField.required(),
  tempLimitC: numberField(MIN_TEMP_LIMIT_C, MAX_TEMP_LIMIT_C).required(),
});

export const siteSchema = object({
  name: nameField().required(),
  lat: numberField(-90, 90).required(),
  lng: numberField(-180, 180).required(),
  radiusM: numberField(MIN_SITE_RADIUS_M, MAX_SITE_RADIUS_M).integer().required(),
  timeZone: timeZoneField.required(),
});

export const siteListQuerySchema = pageQuerySchema.shape({
  includeArchived: boolean().default(false),
});

export const employeeSchema = object({
  name: nameField().required(),
  roles: rolesField.default(['employee']),
  employeeNumber: nameField(MAX_EMPLOYEE_NUMBER_LENGTH).nullable().default(null),
  managerId: uuidField().nullable().default(null),
});

export const invitationSchema = employeeSchema.shape({email: emailField().required()});

export const searchQuerySchema = pageQuerySchema.shape({search: nameField(MAX_SEARCH_LENGTH)});

export const employeeListQuerySchema = searchQuerySchema.shape({
  active: boolean().default(true),
  role: enumField(ROLES),
});

export const importOptionsSchema = object({dryRun: boolean().default(false)});

export const auditQuerySchema = searchQuerySchema.shape({from: dateField(), to: dateField()});
