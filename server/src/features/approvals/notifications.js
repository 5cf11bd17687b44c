import {APPROVAL_REMINDER_HOURS} from '@portico/domain/approvals';
import {DATE_FORMAT} from '@portico/domain/validation';
import moment from 'moment-timezone';
import {formatDateRangeText, formatDateText} from '../../platform/time.js';

const REQUEST_NAMES = {
  leave: {en: 'Leave request', es: 'Solicitud de permiso'},
  regularisation: {en: 'Regularisation request', es: 'Solicitud de regularización'},
  visit: {en: 'Visit request', es: 'Solicitud de visita'},
};
const DECISION_NAMES = {
  approved: {en: 'approved', es: 'aprobada'},
  rejected: {en: 'rejected', es: 'rechazada'},
};
const REQUESTER_TARGET_TYPES = {
  leave: 'leaveRequest',
  regularisation: 'regularisation',
  visit: 'visit',
};

function formatPeriod(subject, summary, language) {
  if (subject === 'regularisation') return formatDateText(summary.date, language);
  if (subject === 'visit') {
    const start = moment.parseZone(summary.start);
    return `${formatDateText(start.format(DATE_FORMAT), language)}, ${start.format('HH:mm')}`;
  }
  return formatDateRangeText(summary, language);
}

function buildApproverNotification(kind, titles, approval, summary) {
  const {subject, subjectId, requesterId, requesterName} = approval;
  const getText = language => ({
    title: titles[language],
    body: `${requesterName} · ${formatPeriod(subject, summary, language)}`,
  });
  return {
    kind,
    category: 'approvals',
    texts: {en: getText('en'), es: getText('es')},
    target: {type: 'approval', subject, id: subjectId},
    mentionedPersonIds: [requesterId],
  };
}

export function buildApprovalRequestedNotification(approval, summary) {
  const {en, es} = REQUEST_NAMES[approval.subject];
  const titles = {en: `${en} to approve`, es: `${es} por aprobar`};
  return buildApproverNotification('approval.requested', titles, approval, summary);
}

export function buildApprovalReminderNotification(approval, summary) {
  const {en, es} = REQUEST_NAMES[approval.subject];
  const titles = {
    en: `${en} waiting for over ${APPROVAL_REMINDER_HOURS} hours`,
    es: `${es} pendiente desde hace más de ${APPROVAL_REMINDER_HOURS} horas`,
  };
  return buildApproverNotification('approval.reminder', titles, approval, summary);
}

export function buildRequestDecidedNotification(
  {subject, subjectId},
  summary,
  {decision, comment, approverId},
) {
  const getText = language => ({
    title: `${REQUEST_NAMES[subject][language]} ${DECISION_NAMES[decision][language]}`,
    body: formatPeriod(subject, summary, language) + (comment ? ` · “${comment}”` : ''),
  });
  return {
    kind: `${subject}.${decision}`,
    category: 'decisions',
    texts: {en: getText('en'), es: getText('es')},
    target: {type: REQUESTER_TARGET_TYPES[subject], id: subjectId},
    mentionedPersonIds: comment ? [approverId] : [],
  };
}
