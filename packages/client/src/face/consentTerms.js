import {EVIDENCE_RETENTION_DAYS} from '@portico/domain/face';

const TERM_ICONS = {
  purpose: 'face-recognition',
  storage: 'shield-lock-outline',
  retention: 'clock-outline',
  withdrawal: 'hand-back-right-outline',
};

/** Selects the wording of the face texts. */
export function getTextVariant(person) {
  return person.kind === 'employee' ? 'employee' : 'visitor';
}

/** The consent text. A change to its meaning needs a new FACE_CONSENT_VERSION. */
export function listConsentTerms(t, person) {
  const values = {organisation: person.organisation?.name, days: EVIDENCE_RETENTION_DAYS};
  return Object.entries(TERM_ICONS).map(([key, icon]) => ({
    icon,
    tone: 'primary',
    title: t(`face.consent.${key}.title`),
    message: t(`face.consent.${key}.${getTextVariant(person)}`, values),
  }));
}
