export const ROLES = ['employee', 'approver', 'admin'];

export function isAdmin(person) {
  return person.active && person.roles.includes('admin');
}

/** Returns the roles in canonical order. Every member has the employee role. */
export function normaliseRoles(roles) {
  return ROLES.filter(role => role === 'employee' || roles.includes(role));
}
