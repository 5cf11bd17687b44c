export const employees = {
  activeCount_one: '{{countText}} empleado activo',
  activeCount_other: '{{countText}} empleados activos',
  employee: 'Empleado',
  invite: 'Invitar empleado',
  edit: 'Editar empleado',
  details: 'Datos',
  access: 'Acceso',
  deactivated: 'Desactivado',
  searchPlaceholder: 'Buscar nombre, correo o número',
  tabs: {
    active: 'Activos',
    invited: 'Invitados',
    deactivated: 'Desactivados',
  },
  roles: {
    employee: 'Empleado',
    approver: 'Aprobador',
    admin: 'Administrador',
  },
  faceStatuses: {
    none: 'Sin rostro registrado',
    enrolled: 'Rostro registrado',
    locked: 'Rostro bloqueado',
  },
  fields: {
    name: 'Nombre completo',
    email: 'Correo electrónico',
    role: 'Rol',
    roles: 'Roles adicionales',
    rolesHint:
      'Los aprobadores pueden figurar en las cadenas de aprobación. Los administradores lo gestionan todo.',
    employeeNumber: 'Número de empleado',
    number: 'Número',
    manager: 'Responsable',
    joined: 'Alta',
    sent: 'Enviada',
  },
  empty: {
    active: {
      title: 'Invita a tu primer empleado',
      message: 'Recibirá un correo, registrará su rostro y podrá fichar el mismo día.',
    },
    invited: {
      title: 'No hay invitaciones pendientes',
      message: 'Las personas que invites aparecen aquí hasta que acepten.',
    },
    deactivated: {
      title: 'No hay nadie desactivado',
      message: 'Aquí aparecen quienes se han ido; sus registros se conservan.',
    },
  },
  invitation: {
    submit: 'Enviar invitación',
    sent: 'Invitación enviada a {{email}}',
    resend: 'Reenviar invitación',
    revoke: 'Revocar invitación',
    revokeTitle: '¿Revocar esta invitación?',
    revokeMessage: '{{name}} no podrá unirse a menos que envíes otra invitación.',
    revoked: 'Invitación revocada',
  },
  deactivate: {
    action: 'Desactivar',
    summary: 'Desactiva a quien se haya ido. Sus registros se conservan.',
    title: '¿Desactivar a {{name}}?',
    message:
      'Se cierra su sesión al instante, se eliminan sus datos faciales y se cancelan las visitas que iba a recibir. Su asistencia se conserva.',
    done: 'Se ha desactivado a {{name}}',
  },
  reactivate: {
    action: 'Reactivar',
    summary: 'Esta persona no puede usar Portico hasta que la reactives.',
    title: '¿Reactivar a {{name}}?',
    message: 'Recuperará el acceso y tendrá que registrar su rostro de nuevo.',
    done: 'Se ha reactivado a {{name}}',
  },
  errors: {
    ALREADY_INVITED: 'Esta persona ya está invitada.',
    ALREADY_MEMBER: 'Esta persona ya está en tu organización.',
    EMPLOYEE_NUMBER_TAKEN: 'Otra persona ya tiene este número.',
    LAST_ADMIN: 'La organización necesita un administrador. Nombra antes a otra persona.',
    MANAGER_CYCLE: 'Nadie puede depender de sí mismo ni de alguien a su cargo.',
  },
};
