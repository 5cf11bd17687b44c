import {formatRelativeDay} from '../format/index.js';
import {i18n} from '../i18n/index.js';

// Every member has the employee role, so only these are chosen or worth showing.
const OPTIONAL_ROLES = ['approver', 'admin'];
const ROLE_TONES = {employee: 'neutral', approver: 'accent', admin: 'primary'};
const FACE_STATUS_APPEARANCES = {
  none: {tone: 'warning', icon: 'clock-outline'},
  enrolled: {tone: 'success', icon: 'check'},
  locked: {tone: 'danger', icon: 'lock-outline'},
};

export function getRoleOptions() {
  return OPTIONAL_ROLES.map(role => ({value: role, label: i18n.t(`employees.roles.${role}`)}));
}

export function describeRoles(roles) {
  const optionalRoles = OPTIONAL_ROLES.filter(role => roles.includes(role));
  return (optionalRoles.length > 0 ? optionalRoles : ['employee']).map(role => ({
    label: i18n.t(`employees.roles.${role}`),
    tone: ROLE_TONES[role],
  }));
}

export function describeEmployee(employee) {
  const {active, faceStatus} = employee;
  return {
    ...employee,
    roleChips: describeRoles(employee.roles),
    statusChip: active
      ? {
          label: i18n.t(`employees.faceStatuses.${faceStatus}`),
          ...FACE_STATUS_APPEARANCES[faceStatus],
        }
      : {label: i18n.t('employees.deactivated'), tone: 'neutral'},
  };
}

export function describeInvitation(invitation) {
  return {
    ...invitation,
    roleChips: describeRoles(invitation.roles),
    sentText: formatRelativeDay(invitation.sentAt),
  };
}
