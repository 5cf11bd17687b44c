import {formatRoles} from '../employees/auditEvents.js';

const VERBS = {
  created: {en: 'Sent', es: 'Envió'},
  resent: {en: 'Resent', es: 'Reenvió'},
  revoked: {en: 'Revoked', es: 'Revocó'},
  accepted: {en: 'Accepted', es: 'Aceptó'},
  declined: {en: 'Declined', es: 'Rechazó'},
};

export function buildInvitationChangeEvent(change, {orgId, email, roles}) {
  const roleNames = formatRoles(roles);
  return {
    action: `invitation.${change}`,
    orgId,
    subjectEmail: email,
    descriptions: {
      en: `${VERBS[change].en} an invitation (roles: ${roleNames.en})`,
      es: `${VERBS[change].es} una invitación (roles: ${roleNames.es})`,
    },
  };
}

export function buildImportEvent(invitedCount) {
  return {
    action: 'invitation.imported',
    descriptions: {
      en: `Imported an employee list (invitations sent: ${invitedCount})`,
      es: `Importó una lista de empleados (invitaciones enviadas: ${invitedCount})`,
    },
  };
}
