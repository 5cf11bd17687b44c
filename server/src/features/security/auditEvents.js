const DESCRIPTIONS = {
  'face.unlocked': {en: 'Unlocked a face check', es: 'Desbloqueó una verificación facial'},
  'face.duplicate_allowed': {
    en: 'Allowed a face that resembles another employee’s',
    es: 'Permitió un rostro parecido al de otro empleado',
  },
  'face.duplicate_refused': {
    en: 'Refused a face that resembles another employee’s',
    es: 'Rechazó un rostro parecido al de otro empleado',
  },
  'face.webcam_allowed': {en: 'Allowed a webcam', es: 'Permitió una cámara web'},
  'face.webcam_refused': {en: 'Refused a webcam', es: 'Rechazó una cámara web'},
  'face.reset': {en: 'Reset a face enrolment', es: 'Restableció un registro facial'},
  'face.reset_refused': {
    en: 'Refused a request to enrol again',
    es: 'Rechazó una solicitud de nuevo registro facial',
  },
};

export function buildDecisionEvent(action, person) {
  return {action, subjectPersonId: person.id, descriptions: DESCRIPTIONS[action]};
}
