import {MAX_FAILED_FACE_ATTEMPTS} from '@portico/domain/face';

const PURPOSE_PHRASES = {
  enrol: {en: 'during face enrolment', es: 'durante el registro facial'},
  attendance: {en: 'while marking attendance', es: 'al fichar'},
  gate: {en: 'at the gate', es: 'en el acceso'},
};

function createAdminAlert({kind, person, tab, texts}) {
  const target = tab ? {type: 'security', id: tab} : null;
  return {kind, category: 'security', texts, target, mentionedPersonIds: [person.id]};
}

export function buildSpoofNotification(person, purpose) {
  const phrase = PURPOSE_PHRASES[purpose];
  return createAdminAlert({
    kind: 'face.spoof',
    person,
    tab: 'attempts',
    texts: {
      en: {
        title: 'Spoof detected',
        body: `A photo or recording may have been used for ${person.name} ${phrase.en}.`,
      },
      es: {
        title: 'Suplantación detectada',
        body: `Puede que se haya usado una foto o una grabación en nombre de ${person.name} ${phrase.es}.`,
      },
    },
  });
}

export function buildLockNotification(person) {
  return createAdminAlert({
    kind: 'face.locked',
    person,
    tab: 'locks',
    texts: {
      en: {
        title: 'Face check locked',
        body: `${person.name} had ${MAX_FAILED_FACE_ATTEMPTS} failed face checks in an hour and needs an admin to unlock them.`,
      },
      es: {
        title: 'Verificación facial bloqueada',
        body: `${person.name} tuvo ${MAX_FAILED_FACE_ATTEMPTS} verificaciones fallidas en una hora y necesita que un administrador quite el bloqueo.`,
      },
    },
  });
}

export function buildDuplicateNotification(person) {
  return createAdminAlert({
    kind: 'face.duplicate',
    person,
    tab: 'duplicates',
    texts: {
      en: {
        title: 'Enrolment needs your review',
        body: `The face that ${person.name} enrolled looks like another employee's.`,
      },
      es: {
        title: 'Un registro facial necesita tu revisión',
        body: `El rostro que registró ${person.name} se parece al de otro empleado.`,
      },
    },
  });
}

export function buildWebcamRequestNotification(person) {
  return createAdminAlert({
    kind: 'face.webcam_requested',
    person,
    tab: 'webcams',
    texts: {
      en: {
        title: 'Webcam request',
        body: `${person.name} would like to mark attendance with another webcam.`,
      },
      es: {
        title: 'Solicitud de cámara web',
        body: `${person.name} quiere fichar con otra cámara web.`,
      },
    },
  });
}

export function buildResetRequestNotification(person) {
  return createAdminAlert({
    kind: 'face.reset_requested',
    person,
    tab: 'resets',
    texts: {
      en: {
        title: 'Re-enrolment request',
        body: `${person.name} would like to enrol their face again.`,
      },
      es: {
        title: 'Solicitud de nuevo registro',
        body: `${person.name} quiere volver a registrar su rostro.`,
      },
    },
  });
}

export function buildConsentRefusalNotification(person) {
  return createAdminAlert({
    kind: 'face.consent_refused',
    person,
    texts: {
      en: {
        title: 'Attendance without face checks',
        body: `${person.name} has chosen not to use face checks. Record their times in the attendance sheet.`,
      },
      es: {
        title: 'Asistencia sin verificación facial',
        body: `${person.name} ha decidido no usar la verificación facial. Registra sus horas en la hoja de asistencia.`,
      },
    },
  });
}
