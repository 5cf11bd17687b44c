const ROLE_NAMES_ES = {employee: 'empleado', approver: 'aprobador', admin: 'administrador'};

export function formatRoles(roles) {
  return {en: roles.join(', '), es: roles.map(role => ROLE_NAMES_ES[role]).join(', ')};
}

export function buildEmployeeUpdatedEvent({id, roles}) {
  const roleNames = formatRoles(roles);
  return {
    action: 'employee.updated',
    subjectPersonId: id,
    descriptions: {
      en: `Changed an employee (roles: ${roleNames.en})`,
      es: `Modificó a un empleado (roles: ${roleNames.es})`,
    },
  };
}

export function buildEmployeeDeactivatedEvent({id}) {
  return {
    action: 'employee.deactivated',
    subjectPersonId: id,
    descriptions: {en: 'Deactivated an employee', es: 'Desactivó a un empleado'},
  };
}

export function buildEmployeeReactivatedEvent({id}) {
  return {
    action: 'employee.reactivated',
    subjectPersonId: id,
    descriptions: {en: 'Reactivated an employee', es: 'Reactivó a un empleado'},
  };
}
