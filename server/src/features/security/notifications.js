const TEXT_BUILDERS = {
  'face.unlocked': ({name}) => ({
    en: {title: 'Face check unlocked', body: `You can use your face at ${name} again.`},
    es: {
      title: 'Verificación facial desbloqueada',
      body: `Ya puedes volver a usar tu rostro en ${name}.`,
    },
  }),
  'face.duplicate_allowed': () => ({
    en: {title: 'Face enrolled', body: 'An admin allowed your enrolment. You can mark attendance.'},
    es: {
      title: 'Rostro registrado',
      body: 'Un administrador permitió tu registro. Ya puedes fichar.',
    },
  }),
  'face.duplicate_refused': () => ({
    en: {
      title: 'Enrolment refused',
      body: 'An admin refused your enrolment and it was deleted. You can enrol your own face again.',
    },
    es: {
      title: 'Registro rechazado',
      body: 'Un administrador rechazó tu registro y se eliminó. Puedes volver a registrar tu propio rostro.',
    },
  }),
  'face.webcam_allowed': () => ({
    en: {
      title: 'Webcam allowed',
      body: 'You can mark attendance with the webcam that you asked about.',
    },
    es: {
      title: 'Cámara web permitida',
      body: 'Ya puedes fichar con la cámara web que solicitaste.',
    },
  }),
  'face.webcam_refused': () => ({
    en: {title: 'Webcam not allowed', body: 'Use your phone or the device that you enrolled with.'},
    es: {
      title: 'Cámara web no permitida',
      body: 'Usa tu teléfono o el dispositivo con el que te registraste.',
    },
  }),
  'face.reset': () => ({
    en: {
      title: 'Enrol your face again',
      body: 'An admin reset your face. Enrol again before you next mark attendance.',
    },
    es: {
      title: 'Vuelve a registrar tu rostro',
      body: 'Un administrador restableció tu rostro. Regístralo antes de volver a fichar.',
    },
  }),
  'face.reset_refused': () => ({
    en: {title: 'Request refused', body: 'An admin refused your request to enrol your face again.'},
    es: {
      title: 'Solicitud rechazada',
      body: 'Un administrador rechazó tu solicitud de nuevo registro facial.',
    },
  }),
};

export function buildDecisionNotification(kind, organisation) {
  return {
    kind,
    category: 'account',
    texts: TEXT_BUILDERS[kind](organisation),
    target: {type: 'face'},
    mentionedPersonIds: [],
  };
}
