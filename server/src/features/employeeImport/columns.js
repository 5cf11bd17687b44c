import {ApiError} from '@portico/domain/errors';

// Header spellings after normaliseLabel, in order of preference.
const COLUMN_ALIASES = {
  email: ['workemail', 'email', 'emailaddress', 'emailid', 'mail', 'correo', 'correoelectronico'],
  name: ['fullname', 'employeename', 'name', 'nombrecompleto', 'nombreyapellidos'],
  firstName: ['firstname', 'givenname', 'forename', 'nombre'],
  lastName: ['lastname', 'surname', 'familyname', 'apellidos', 'apellido'],
  roles: ['roles', 'role', 'rol'],
  employeeNumber: ['employeenumber', 'employeeno', 'employeeid', 'staffnumber', 'numerodeempleado'],
  managerEmail: ['manageremail', 'correodelresponsable'],
  active: ['active', 'activo'],
};

/** Lower-case letters and digits without diacritics: "E-Mail " becomes "email". */
export function normaliseLabel(label) {
  return label
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}

/** Returns the index of each column (-1 if absent), or null if the cells are not a header. */
export function findColumnIndexes(cells) {
  const labels = cells.map(normaliseLabel);
  const indexes = {};
  for (const [column, aliases] of Object.entries(COLUMN_ALIASES)) {
    indexes[column] = labels.indexOf(aliases.find(alias => labels.includes(alias)));
  }
  if (indexes.email < 0 || (indexes.name < 0 && indexes.firstName < 0)) return null;

  const repeatedIndex = Object.values(indexes).find(
    index => index >= 0 && labels.lastIndexOf(labels[index]) !== index,
  );
  if (repeatedIndex !== undefined) {
    const column = cells[repeatedIndex].trim();
    throw new ApiError('IMPORT_COLUMN_AMBIGUOUS', `column ${column} appears twice`, {column});
  }
  return indexes;
}
