export const organisation = {
  subtitle: 'Nombre, zona horaria y límite de temperatura del acceso',
  details: 'Datos',
  create: {
    title: 'Crear organización',
    message: 'Serás su primer administrador. Podrás cambiar todo esto más adelante.',
    submit: 'Crear organización',
  },
  fields: {
    name: 'Nombre de la organización',
    adminName: 'Tu nombre',
    timeZone: 'Zona horaria',
    timeZoneHint: 'Se usa para las fechas de los permisos. Cada sede puede tener la suya.',
    tempLimit: 'Límite de temperatura',
    tempLimitHint: 'El acceso se deniega a quien supere esta temperatura.',
  },
  code: {
    title: 'Para que te encuentren los visitantes',
    message: 'Los visitantes reservan con este código. El enlace ya lo incluye.',
    label: 'Código de la organización',
    link: 'Enlace de reserva',
    share: 'Compartir enlace de reserva',
    qrLabel: 'Código QR del enlace de reserva',
    shareText: 'Reserva tu visita a {{name}}: {{link}} (código {{code}})',
  },
  setup: {
    title: 'Configura {{name}}',
    subtitle: 'Unos pasos y tu equipo podrá fichar',
    next: 'Siguiente: {{title}}',
    progress: '{{done}} de {{total}} completados',
    complete: 'Todo listo',
    steps: {
      hasSite: {
        title: 'Añade una sede',
        subtitle: 'Donde se ficha y llegan las visitas',
      },
      hasEmployee: {
        title: 'Invita a tu primer empleado',
        subtitle: 'De uno en uno o todos desde una hoja de cálculo',
      },
      hasEditedApprovalChain: {
        title: 'Elige quién aprueba',
        subtitle: 'Hasta tres niveles para permisos, correcciones y visitas',
      },
      hasKiosk: {
        title: 'Vincula un quiosco de acceso',
        subtitle: 'Cualquier tableta, teléfono u ordenador con cámara',
      },
      hasEnrolledFace: {
        title: 'Registra tu rostro',
        subtitle: 'Para que tú también puedas fichar',
      },
    },
  },
  close: {
    title: 'Cerrar la organización',
    action: 'Cerrar organización',
    message: 'Elimina la organización y todos sus registros para siempre.',
    hasMembers_one: 'Para cerrar la organización, desactiva antes a {{count}} empleado más.',
    hasMembers_other:
      'Para cerrar la organización, desactiva antes a los otros {{count}} empleados.',
    confirmTitle: '¿Cerrar {{name}}?',
    confirmMessage:
      'Sus sedes, asistencia, permisos, visitas y auditoría se eliminan para siempre y se cierra tu sesión. Exporta antes lo que necesites.',
    done: 'Se ha cerrado {{name}}',
  },
  errors: {
    ORGANISATION_HAS_MEMBERS: 'Desactiva antes a los demás empleados.',
  },
  validation: {
    timeZone: 'Elige una zona horaria de la lista',
  },
};
