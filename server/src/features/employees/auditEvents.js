const ROLE_NAMES_ES = {employee: 'empleado', approver: 'aprobador', admin: 'administrador'};

export function describeRoles(roles) {
  return {en: roles.join(', '), es: roles.map(role => ROLE_NAMES_ES[role]).join(', ')};
}

export function describeEmployeeUpdated({id, roles}) {
  const roleNames = describeRoles(roles);
  return {
    action: 'employee.updated',
    subjectPersonId: id,
    descriptions: {
      en: `Changed an employee (roles: ${roleNames.en})`,
      es: `Modificó a un empleado (roles: ${roleNames.es})`,
    },
  };
}

export function describeEmployeeDeactivated({id}) {
  return {
    action: 'employee.deactivated',
    subjectPersonId: id,
    descriptions: {en: 'Deactivated an employee', es: 'Desactivó a un empleado'},
  };
}

export function describeEmployeeReactivated({id}) {
  return {
    action: 'employee.reactivated',
    subjectPersonId: id,
    descriptions: {en: 'Reactivated an employee', es: 'Reactivó a un empleado'},
  };
}
