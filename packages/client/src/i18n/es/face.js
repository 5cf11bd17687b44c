export const face = {
  title: 'Registro facial',
  consent: {
    title: 'Usa tu rostro para entrar',
    outdatedTitle: 'Hemos actualizado la verificación facial',
    message: 'Antes de abrir la cámara, esto es lo que ocurre con tus datos faciales.',
    purpose: {
      title: 'Para qué sirve',
      employee:
        'Para confirmar que eres tú al fichar en {{organisation}} y que nadie más ha registrado allí tu rostro.',
      visitor: 'Para compararte con tu documento y confirmar que eres tú en el acceso.',
    },
    storage: {
      title: 'Qué se guarda',
      employee:
        'Un retrato y una plantilla numérica de tu rostro, ambos cifrados. Los administradores y tus aprobadores pueden ver el retrato.',
      visitor:
        'Un retrato y una plantilla numérica de tu rostro, ambos cifrados. Las organizaciones con las que reserves una visita pueden ver el retrato.',
    },
    retention: {
      title: 'Durante cuánto tiempo',
      employee:
        'Hasta que retires el consentimiento o te vayas. Las fotos de una verificación correcta nunca se guardan. De una fallida se guarda una foto {{days}} días para que la revisen los administradores.',
      visitor:
        'Hasta que retires el consentimiento o pasen 12 meses sin visitas. Las fotos de una verificación correcta nunca se guardan. De una fallida se guarda una foto {{days}} días para que la revisen los administradores.',
    },
    withdrawal: {
      title: 'Tú decides',
      employee:
        'Retíralo cuando quieras en Ajustes. Sin verificación facial conservas el resto de la app y un administrador registra tus horas.',
      visitor:
        'Retíralo cuando quieras en Ajustes. Sin verificación facial, el personal revisa tu documento y registra tu entrada a mano.',
    },
    agree: 'Acepto',
    decline: 'Seguir sin verificación facial',
  },
  getReady: {
    title: 'Prepárate',
    message: 'Son unos segundos. Las fotos se toman solas, no hay que pulsar nada.',
    light: {
      title: 'Busca una luz uniforme',
      message: 'Ponte frente a una ventana o una lámpara, sin luz fuerte detrás.',
    },
    uncover: {
      title: 'Muestra todo el rostro',
      message: 'Quítate las gafas de sol o la mascarilla. Las gafas normales no molestan.',
    },
    alone: {
      title: 'Mira al frente',
      message: 'Pon la cámara a la altura de los ojos, sin nadie más a la vista.',
    },
    start: 'Empezar el escaneo',
    replaceWarning:
      'Esto sustituye tu rostro registrado. Tu documento se comprueba de nuevo y tus próximas visitas vuelven a necesitar aprobación.',
  },
  capture: {
    preview: 'Vista previa de la cámara',
    progress: 'Progreso de la captura',
    encrypted: 'Tus datos faciales están cifrados',
    camera: 'Cámara',
    chooseCamera: 'Elige una cámara',
    cameraNumber: 'Cámara {{number}}',
    step: '{{stepNumber}} de {{stepCount}}',
    takingPhoto: 'Tomando la foto {{number}} de {{total}}',
    starting: {title: 'Iniciando la cámara', message: 'Permite el acceso si se te pide'},
    paused: {title: 'Cámara en pausa', message: 'Se reanuda cuando vuelvas'},
    holdStill: {title: 'No te muevas', message: 'Mira directamente a la cámara'},
    verifying: {title: 'Comprobando', message: 'Solo es un momento'},
    hints: {
      no_face: {title: 'Mira a la cámara', message: 'Pon el rostro dentro del óvalo'},
      several_faces: {title: 'Solo una persona', message: 'Pide a los demás que se aparten'},
      too_far: {title: 'Acércate', message: 'Llena el óvalo con tu rostro'},
      too_near: {title: 'Aléjate un poco', message: 'El rostro debe caber en el óvalo'},
      off_centre: {title: 'Centra el rostro', message: 'Ponte en el centro del óvalo'},
      too_dark: {title: 'Busca más luz', message: 'Ponte frente a una luz'},
      too_bright: {title: 'Demasiada luz', message: 'Apártate de la luz directa'},
    },
    checks: {light: 'Luz', distance: 'Distancia', oneFace: 'Un rostro'},
    checkStatuses: {
      pending: '{{label}}: en espera',
      passed: '{{label}}: bien',
      failed: '{{label}}: requiere atención',
    },
  },
  qualityIssues: {
    no_face: {
      title: 'No se ve ningún rostro',
      message: 'Mantén el rostro dentro del óvalo hasta que se tomen las tres fotos.',
    },
    several_faces: {title: 'Hay más de un rostro', message: 'Asegúrate de que solo se te ve a ti.'},
    too_far: {title: 'Demasiado lejos', message: 'Acércate hasta llenar el óvalo con tu rostro.'},
    too_near: {
      title: 'Demasiado cerca',
      message: 'Aléjate hasta que todo tu rostro quepa en el óvalo.',
    },
    off_centre: {title: 'Rostro descentrado', message: 'Mantén el rostro en el centro del óvalo.'},
    turned_away: {title: 'Rostro girado', message: 'Mira directamente a la cámara.'},
    too_dark: {
      title: 'Demasiado oscuro',
      message: 'Ponte frente a una ventana o enciende una luz.',
    },
    too_bright: {title: 'Demasiada luz', message: 'Apártate del sol directo o de los reflejos.'},
    blurred: {title: 'Las fotos salieron borrosas', message: 'Limpia la lente y no te muevas.'},
    uncertain: {
      title: 'No hemos podido confirmarlo',
      message: 'Busca una luz más uniforme y mira directamente a la cámara.',
    },
  },
  failureTitles: {
    default: 'No ha funcionado',
    CAMERA_BUSY: 'La cámara está en uso',
    CAMERA_DENIED: 'Permite el acceso a la cámara',
    CAMERA_FAILED: 'La cámara no se ha iniciado',
    CAMERA_INSECURE: 'Esta conexión no es segura',
    CAMERA_MISSING: 'No hay ninguna cámara',
    CONSENT_REQUIRED: 'Falta tu consentimiento',
    ENROLMENT_HELD: 'Esperando a un administrador',
    FACE_LOCKED: 'Verificación facial bloqueada',
    FACE_MISMATCH: 'Rostro no reconocido',
    FACE_NOT_ENROLLED: 'Primero registra tu rostro',
    FACE_TIMEOUT: 'No hemos podido ver tu rostro',
    SPOOF_DETECTED: 'Suplantación detectada',
  },
  offline: 'Tu rostro se comprueba en el servidor, así que hace falta conexión.',
  timeout: {
    title: 'Está tardando demasiado',
    message: 'No hubo respuesta a tiempo. Puedes reintentarlo: nada se registra dos veces.',
  },
  enrolmentTries: {
    remaining_one: 'Te queda 1 intento hoy',
    remaining_other: 'Te quedan {{count}} intentos hoy',
    exhausted: 'Era tu último intento de hoy.',
  },
  checkTries: {
    remaining_one: 'Te queda 1 intento antes de que se bloquee tu verificación facial',
    remaining_other: 'Te quedan {{count}} intentos antes de que se bloquee tu verificación facial',
    exhausted:
      'Tu verificación facial se ha bloqueado. Hemos avisado a un administrador, que puede desbloquearla.',
  },
  outcomes: {
    enrolled: {
      title: 'Rostro registrado',
      employee: 'Ya puedes fichar con solo mirar a la cámara.',
      visitor: 'El acceso te reconocerá cuando llegues.',
      live: {title: 'Fotos en vivo confirmadas', message: 'Las tres superaron la comprobación'},
      stored: {title: 'Guardado con cifrado', message: 'Puedes retirarlo en Ajustes'},
    },
    held: {
      title: 'Esperando a un administrador',
      message:
        'Tu rostro se parece a otro ya registrado aquí, así que un administrador lo revisará. Te avisaremos.',
    },
    declined: {
      title: 'Todo listo, sin verificación facial',
      employee:
        'Hemos avisado a tus administradores, que registrarán tus horas. Puedes cambiar de idea en Ajustes.',
      visitor:
        'El personal revisará tu documento y registrará tu entrada a mano. Puedes cambiar de idea en Ajustes.',
    },
    limitReached: {
      title: 'No quedan intentos hoy',
      message: 'Has usado los {{max}} intentos. Podrás volver a intentarlo desde el {{time}}.',
    },
    resetRequired: {
      title: 'Un administrador debe permitirlo',
      message:
        'Para proteger la asistencia, solo puedes volver a registrarte cuando un administrador restablezca tu rostro.',
    },
    resetRequested: {
      title: 'Solicitud enviada',
      message: 'Te avisaremos cuando un administrador haya restablecido tu rostro.',
    },
  },
  requestReset: 'Pedir un nuevo registro',
  webcam: {
    unknown: {
      title: 'No te registraste con este dispositivo',
      message:
        'Aquí la verificación es más estricta hasta que un administrador permita esta cámara web.',
    },
    pending: {
      title: 'Esperando a un administrador',
      message: 'Te avisaremos cuando se permita esta cámara web.',
    },
    allowed: {
      title: 'Cámara web permitida',
      message: 'Un administrador la permitió para tus verificaciones.',
    },
    refused: {
      title: 'Cámara web no permitida',
      message: 'Usa tu teléfono o el dispositivo con el que te registraste.',
    },
    request: 'Pedir que se permita',
  },
  settings: {
    title: 'Rostro y consentimiento',
    statuses: {
      enrolled: {label: 'Rostro registrado', message: 'Registrado el {{date}}'},
      held: {label: 'En revisión', message: 'Un administrador está revisando tu registro.'},
      locked: {
        label: 'Bloqueado',
        message: 'Hemos avisado a un administrador, que puede desbloquearlo.',
      },
      none: {label: 'Sin registrar', message: 'Regístrate para entrar con solo mirar a la cámara.'},
    },
    consent: 'Consentimiento',
    consentStatuses: {
      none: 'No otorgado',
      granted: 'Otorgado el {{date}}',
      outdated: 'Hay que renovarlo',
      declined: 'Rechazado el {{date}}',
      withdrawn: 'Retirado el {{date}}',
    },
    terms: 'Tus datos faciales',
    enrol: 'Registrar tu rostro',
    enrolAgain: 'Registrarlo de nuevo',
    renewConsent: 'Revisar y aceptar',
    withdraw: {
      action: 'Retirar el consentimiento',
      title: '¿Retirar tu consentimiento?',
      employee:
        'Tu retrato y tu plantilla facial se eliminan ahora. Un administrador registrará tus horas y tendrá que permitirlo si quieres volver a registrarte.',
      visitor:
        'Tu retrato y tu plantilla facial se eliminan ahora. Tu documento se comprueba de nuevo y tus próximas visitas vuelven a necesitar aprobación.',
      confirm: 'Retirar y eliminar',
      done: 'Consentimiento retirado',
    },
  },
  errors: {
    CAMERA_BUSY: 'Cierra la otra aplicación que usa la cámara y vuelve a intentarlo.',
    CAMERA_DENIED:
      'Portico no puede usar tu cámara. Permítelo en los ajustes de este sitio, junto a la barra de direcciones, y vuelve a intentarlo.',
    CAMERA_FAILED: 'Algo ha impedido que la cámara funcione. Vuelve a intentarlo.',
    CAMERA_INSECURE:
      'Los navegadores solo permiten la cámara en direcciones https. Pide el enlace seguro a tu administrador.',
    CAMERA_MISSING: 'Conecta una cámara o usa un dispositivo que tenga una.',
    CONSENT_REQUIRED: 'Primero acepta la verificación facial en Ajustes.',
    CONSENT_VERSION_OUTDATED:
      'Las condiciones han cambiado. Actualiza o recarga Portico para leerlas.',
    ENROLMENT_HELD: 'Un administrador está revisando tu registro. Te avisaremos.',
    ENROLMENT_LIMIT_REACHED: 'Has usado todos los intentos de hoy. Vuelve a intentarlo mañana.',
    FACE_LOCKED:
      'Hubo demasiadas verificaciones fallidas. Hemos avisado a un administrador, que puede quitar el bloqueo.',
    FACE_MISMATCH: 'No coincide con el rostro registrado en esta cuenta.',
    FACE_NOT_ENROLLED: 'Esta cuenta aún no tiene un rostro registrado.',
    FACE_RESET_REQUIRED:
      'Solo puedes volver a registrarte cuando un administrador restablezca tu rostro.',
    FACE_TEMPLATE_CHANGED:
      'El rostro registrado cambió durante la verificación. Vuelve a intentarlo.',
    FACE_TIMEOUT:
      'Busca una luz uniforme, destapa la lente y mantén el rostro quieto dentro del óvalo.',
    POOR_QUALITY: 'Las fotos no eran lo bastante claras. Vuelve a intentarlo con luz uniforme.',
    SPOOF_DETECTED: 'Parecía una foto o una pantalla. Mira tú a la cámara, con luz uniforme.',
    WEBCAM_REQUEST_LIMIT_REACHED:
      'Espera a que un administrador responda a tus otras solicitudes de cámara web.',
  },
};
