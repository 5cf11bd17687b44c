import {normaliseRoles} from '@portico/domain/accounts';
import {MAX_EMPLOYEE_NUMBER_LENGTH} from '@portico/domain/organisations';
import {isEmail, MAX_NAME_LENGTH} from '@portico/domain/validation';
import {normaliseLabel} from './columns.js';
import {readEmployeeTable} from './readEmployeeTable.js';

const ROLES_BY_LABEL = new Map([
  ['employee', 'employee'],
  ['empleado', 'employee'],
  ['approver', 'approver'],
  ['aprobador', 'approver'],
  ['admin', 'admin'],
  ['administrator', 'admin'],
  ['administrador', 'admin'],
]);
const FALSE_LABELS = ['false', 'falso', 'no', 'n', '0'];
// Control characters, the replacement character, and UTF-8 that was once decoded as Latin-1.
const GARBLED_TEXT_PATTERN = /[\p{Cc}\ufffd]|[ÂÃÄÅ][\u00a1-\u00bf]/u;

function buildName({name, firstName, lastName}) {
  // Beside a surname column, "Name" is either the full name or the given name.
  const isFullName = name !== lastName && name.includes(lastName) && (firstName || /\s/.test(name));
  return (isFullName ? name : `${firstName || name} ${lastName}`).replace(/\s+/g, ' ').trim();
}

/** Returns null if any role is unknown. */
function parseRoles(text) {
  const labels = text.split(/[\s,;|/+]+/).filter(Boolean);
  const roles = labels.map(label => ROLES_BY_LABEL.get(normaliseLabel(label)));
  return roles.includes(undefined) ? null : normaliseRoles(roles);
}

function isStorable(text, maxLength) {
  return text.length <= maxLength && !GARBLED_TEXT_PATTERN.test(text);
}

function findErrorCode({email, name, roles, employeeNumber}) {
  if (!email) return 'EMAIL_MISSING';
  if (!isEmail(email)) return 'EMAIL_INVALID';
  if (!name) return 'NAME_MISSING';
  // A spreadsheet writes "?" for each character that its chosen encoding lacks.
  if (!isStorable(name, MAX_NAME_LENGTH) || name.includes('?')) return 'NAME_INVALID';
  if (!roles) return 'ROLE_UNKNOWN';
  if (!isStorable(employeeNumber ?? '', MAX_EMPLOYEE_NUMBER_LENGTH))
    return 'EMPLOYEE_NUMBER_INVALID';
  return null;
}

function parseRecord({line, fields, hasExtraFields}) {
  const row = {
    line,
    email: fields.email.toLowerCase(),
    name: buildName(fields),
    roles: parseRoles(fields.roles),
    employeeNumber: fields.employeeNumber || null,
    managerEmail: fields.managerEmail.toLowerCase() || null,
  };
  // HR systems list the head of the organisation as their own manager.
  if (row.managerEmail === row.email) row.managerEmail = null;
  return {
    row,
    isActive: !FALSE_LABELS.includes(normaliseLabel(fields.active)),
    errorCode: hasExtraFields ? 'TOO_MANY_FIELDS' : findErrorCode(row),
  };
}

/** Returns `{row, isActive, errorCode}` for each record. Throws if the file cannot be read. */
export function parseEmployeeFile(file) {
  return readEmployeeTable(file).map(parseRecord);
}
