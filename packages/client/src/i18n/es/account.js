export const account = {
  signedInAs: 'Sesión iniciada como {{email}}',
  visitor: 'Visitante',
  choosePath: {
    title: '¿Qué te trae por aquí?',
    message: 'Elige cómo vas a usar Portico.',
    visitor: {
      title: 'Soy visitante',
      subtitle: 'Reserva una visita y recibe tu tarjeta QR.',
    },
    organisation: {
      title: 'Crear organización',
      subtitle: 'Configura la asistencia y el acceso de visitas en tu lugar de trabajo.',
    },
    employeeHint:
      '¿Vas a unirte a tu empresa? Pide a un administrador que invite a {{email}} y la invitación aparecerá aquí.',
  },
  invitation: {
    title: '¿Unirte a {{organisationName}}?',
    message:
      '{{organisationName}} ha invitado a {{email}}. Si te unes, sus administradores verán tu asistencia, tus permisos y tus actividades.',
    visitorWarning:
      'Tu cuenta de visitante pasará a ser de empleado y ya no podrás reservar visitas con ella.',
    role: 'Tu rol',
    accept: 'Aceptar invitación',
    decline: 'Rechazar',
    declineTitle: '¿Rechazar esta invitación?',
    declineMessage: 'Necesitarás otra invitación para unirte a {{organisationName}} más adelante.',
  },
  deactivated: {
    title: 'Tu cuenta está desactivada',
    message:
      'Un administrador de {{organisationName}} ha desactivado tu acceso y tus datos faciales se han eliminado. Si es un error, pídele que te reactive.',
  },
  errors: {
    ACCOUNT_DEACTIVATED: 'Tu cuenta está desactivada. Consulta a tu administrador.',
    ALREADY_EMPLOYEE: 'Esta cuenta ya pertenece a una organización.',
  },
};
