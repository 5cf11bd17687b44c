export const privacy = {
  download: {
    action: 'Descargar mis datos',
    hint: 'Un archivo con los registros que Portico guarda sobre ti',
  },
  deletion: {
    action: 'Eliminar mis datos',
    hint: 'Elimina tu cuenta, tus datos faciales y tus datos personales',
    confirmTitle: '¿Eliminar tus datos?',
    employeeMessage:
      'Tu cuenta, tus datos faciales, tus fotos y tus datos personales se eliminan para siempre cuando un administrador lo confirme, o en {{days}} días. La asistencia se conserva sin tu nombre. Puedes cancelar hasta entonces. Las actividades y los borradores de permiso sin enviar se descartan ahora.',
    adminMessage: 'Si eres el único miembro, también se cierra la organización.',
    visitorMessage:
      'Tus próximas visitas se cancelan. Tu cuenta, tus datos faciales y los de tu documento se eliminan para siempre: ahora, o {{days}} días después de tu último paso por un acceso. Una organización que te haya bloqueado solo conserva una forma codificada de tu número de documento.',
    pendingTitle: 'Borrado solicitado',
    pendingMessage: 'Tus datos se eliminarán como tarde el {{date}}.',
    cancel: 'Conservar mis datos',
    cancelled: 'Tu solicitud de borrado se ha cancelado',
    done: 'Tus datos se han eliminado',
  },
  requests: {
    subtitle: 'Empleados que han pedido eliminar sus datos',
    explanation:
      'Exporta antes lo que necesite nóminas. Una solicitud que nadie confirma se ejecuta a los {{days}} días.',
    person: 'Persona',
    requested: 'Solicitado',
    dueOn: 'Vence el {{date}}',
    deletedOn: 'Eliminado el {{date}}',
    deleteNow: 'Eliminar ahora',
    confirmTitle: '¿Eliminar los datos de {{name}}?',
    confirmMessage:
      'Su cuenta, sus datos faciales, sus fotos y sus datos personales se eliminan para siempre. La asistencia se conserva sin su nombre.',
    done: 'Los datos se han eliminado',
    emptyTitle: 'No hay solicitudes de borrado',
    emptyMessage: 'Te avisaremos cuando un empleado lo solicite.',
  },
  errors: {DELETION_ALREADY_REQUESTED: 'Ya has solicitado el borrado de tus datos.'},
};
