export const security = {
  title: 'Seguridad',
  subtitle: 'Verificaciones fallidas y decisiones pendientes',
  tabs: {
    attempts: 'Intentos',
    locks: 'Rostros bloqueados',
    duplicates: 'Duplicados',
    webcams: 'Cámaras web',
    resets: 'Nuevo registro',
    idReviews: 'Documentos',
    blocks: 'Visitantes bloqueados',
  },
  descriptions: {
    locks:
      'Cinco verificaciones fallidas en una hora bloquean a una persona hasta que la desbloquees.',
    duplicates:
      'Estos rostros se parecen al de un compañero. Permítelos solo si son dos personas distintas.',
    webcams:
      'Una cámara web permitida pasa una prueba de vida menos estricta. Permite solo ordenadores de confianza.',
    resets: 'Un empleado solo puede registrar un rostro nuevo cuando restableces el anterior.',
  },
  empty: {
    attempts: {
      title: 'No hay intentos fallidos',
      message: 'Las suplantaciones y los rostros que no coinciden aparecen aquí con su foto.',
    },
    locks: {
      title: 'No hay nadie bloqueado',
      message: 'Aquí aparece quien falla cinco verificaciones faciales en una hora.',
    },
    duplicates: {
      title: 'No hay duplicados por revisar',
      message: 'Un registro que se parece al rostro de un compañero te espera aquí.',
    },
    webcams: {
      title: 'No hay cámaras web aquí',
      message: 'Los empleados pueden pedir usar una cámara web distinta de la de su registro.',
    },
    resets: {
      title: 'No hay solicitudes',
      message: 'Aquí aparecen los empleados que piden volver a registrar su rostro.',
    },
  },
  outcome: 'Resultado',
  outcomes: {spoof: 'Suplantación', mismatch: 'No coincide'},
  purposes: {enrol: 'Registro', attendance: 'Asistencia', gate: 'Acceso'},
  kinds: {employee: 'Empleado', visitor: 'Visitante'},
  reasons: {
    presentation_attack: 'Parece que se mostró a la cámara una foto o una pantalla.',
    identical_frames: 'Las fotos eran copias de una misma imagen.',
    different_people: 'No todas las fotos mostraban a la misma persona.',
    resubmitted_frames: 'Estas fotos ya se habían enviado antes.',
    mismatch: 'Se vio un rostro en vivo, pero no coincide con el registrado.',
  },
  scores: {
    liveness: 'Prueba de vida',
    match: 'Coincidencia',
    value: '{{score}} % (mínimo {{min}} %)',
  },
  frame: 'Este intento',
  frameDeleted: 'Eliminada a los {{days}} días',
  portrait: 'Retrato registrado',
  noPortrait: 'Sin retrato',
  newEnrolment: 'Nuevo registro',
  resemblance: '{{score}} % de coincidencia',
  unnamedWebcam: 'Cámara web',
  webcamStatuses: {pending: 'En espera', allowed: 'Permitidas', refused: 'Rechazadas'},
  resetEmployee: 'Restablecer un rostro',
  actionFor: '{{label}}: {{name}}',
  decisions: {
    unlock: {
      label: 'Desbloquear',
      title: '¿Desbloquear a {{name}}?',
      message: 'Tendrá cinco intentos nuevos con el rostro que registró.',
      done: 'Bloqueo eliminado',
    },
    allowDuplicate: {
      label: 'Permitir',
      title: '¿Permitir este rostro para {{name}}?',
      message: 'Dos personas tan parecidas podrían fichar la una por la otra.',
      done: 'Registro permitido',
    },
    refuseDuplicate: {
      label: 'Rechazar',
      title: '¿Rechazar este rostro para {{name}}?',
      message:
        'El retrato y la plantilla nuevos se eliminan y se le pide que vuelva a registrarse.',
      done: 'Registro rechazado',
    },
    allowWebcam: {
      label: 'Permitir',
      title: '¿Permitir esta cámara web a {{name}}?',
      message:
        'Sus verificaciones en ese ordenador usarán el ajuste menos estricto para cámaras web.',
      done: 'Cámara web permitida',
    },
    refuseWebcam: {
      label: 'Rechazar',
      title: '¿Rechazar esta cámara web a {{name}}?',
      message:
        'Sus verificaciones en ese ordenador usarán el ajuste estricto, que muchas cámaras web no superan.',
      done: 'Cámara web rechazada',
    },
    reset: {
      label: 'Restablecer',
      title: '¿Restablecer el rostro de {{name}}?',
      message:
        'Se eliminan su retrato, su plantilla y sus cámaras web permitidas. No podrá fichar hasta que vuelva a registrarse.',
      done: 'Rostro restablecido',
    },
    refuseReset: {
      label: 'Rechazar',
      title: '¿Rechazar la solicitud de {{name}}?',
      message: 'Su registro no cambia y se le avisa.',
      done: 'Solicitud rechazada',
    },
  },
  errors: {OWN_SECURITY_DECISION: 'Esto trata de ti, así que debe decidirlo otro administrador.'},
};
