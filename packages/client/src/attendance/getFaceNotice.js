import {i18n} from '../i18n/index.js';

const NOTICE_APPEARANCES = {
  enrol: {tone: 'primary', icon: 'face-recognition', hasAction: true},
  outdated: {tone: 'warning', icon: 'file-document-outline', hasAction: true},
  held: {tone: 'warning', icon: 'timer-sand'},
  locked: {tone: 'danger', icon: 'lock-outline'},
  optedOut: {tone: 'neutral', icon: 'information-outline'},
};

function getNoticeKey({faceStatus, face: {consentStatus, enrolmentStatus}}) {
  if (['declined', 'withdrawn'].includes(consentStatus)) return 'optedOut';
  if (faceStatus === 'locked') return 'locked';
  if (enrolmentStatus === 'held') return 'held';
  if (enrolmentStatus === 'none') return 'enrol';
  return consentStatus === 'outdated' ? 'outdated' : null;
}

/** Why the person cannot check in by face, or null. `actionLabel` leads to FaceEnrolment. */
export function getFaceNotice(person) {
  const key = getNoticeKey(person);
  if (!key) return null;
  const {tone, icon, hasAction} = NOTICE_APPEARANCES[key];
  return {
    tone,
    icon,
    title: i18n.t(`attendance.home.${key}.title`),
    message: i18n.t(`attendance.home.${key}.message`),
    actionLabel: hasAction ? i18n.t(`attendance.home.${key}.action`) : undefined,
  };
}
