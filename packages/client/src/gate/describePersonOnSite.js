import {formatRelativeDateTime, joinDetails} from '../format/index.js';
import {i18n} from '../i18n/index.js';

const KIND_TONES = {employee: 'primary', visitor: 'accent'};

export function describePersonOnSite(person) {
  const {id, kind, name, siteName, phone, hostName, isOverdue} = person;
  const hostText = hostName && i18n.t('gate.hostedBy', {name: hostName});
  return {
    id,
    name,
    siteName,
    phone,
    visitId: kind === 'visitor' ? id : null,
    details: kind === 'visitor' ? joinDetails(person.company, hostText) : person.employeeNumber,
    arrivalText: formatRelativeDateTime(person.arrivedAt),
    chip: isOverdue
      ? {tone: 'warning', icon: 'clock-alert-outline', label: i18n.t('gate.onSite.notCheckedOut')}
      : {tone: KIND_TONES[kind], label: i18n.t(`gate.onSite.kinds.${kind}`)},
  };
}
