import {
  formatRelativeDateTime,
  formatRelativeDay,
  formatTime,
  formatTimeRange,
  formatWeekdayDate,
  joinDetails,
  parseInstant,
} from '../format/index.js';
import {i18n} from '../i18n/index.js';

const STATE_APPEARANCES = {
  pending: {tone: 'warning', icon: 'timer-sand'},
  approved: {tone: 'success', icon: 'check-decagram-outline'},
  rejected: {tone: 'danger', icon: 'close-circle-outline'},
  cancelled: {tone: 'neutral', icon: 'calendar-remove-outline'},
  checked_in: {tone: 'primary', icon: 'login'},
  checked_out: {tone: 'neutral', icon: 'logout'},
  completed: {tone: 'neutral', icon: 'check-all'},
  expired: {tone: 'neutral', icon: 'clock-alert-outline'},
};

/** The status, or checked_out for a visitor who has left but may still enter again. */
export function getVisitState({status, checkedOutAt}) {
  return status === 'checked_in' && checkedOutAt ? 'checked_out' : status;
}

/** "Mon 1 Mar, 15:30–16:30", in the site's time. */
export function formatVisitTime({start, end}, formatDay = formatWeekdayDate) {
  const text = `${formatDay(start)}, ${formatTimeRange(start, end)}`;
  const endsNextDay = parseInstant(start).date() !== parseInstant(end).date();
  return endsNextDay ? i18n.t('visits.endsNextDay', {time: text}) : text;
}

export function describeVisit(visit) {
  const state = getVisitState(visit);
  const {tone, icon} = STATE_APPEARANCES[state];
  const hostName = visit.hostName ?? i18n.t('common.deletedPerson');
  return {
    ...visit,
    tone,
    icon,
    hostName,
    visitorName: visit.visitorName ?? i18n.t('common.deletedPerson'),
    chip: {label: i18n.t(`visits.states.${state}.label`), tone},
    timeText: formatVisitTime(visit, formatRelativeDay),
    meetingText: i18n.t('visits.meeting', {name: hostName}),
  };
}

/** A visit in its visitor's list. `row` holds the props of a list row. */
export function describeOwnListItem(visit) {
  const {id, qrPayload, icon, tone, chip, organisationName, timeText, hostName, siteName} =
    describeVisit(visit);
  const caption = joinDetails(hostName, siteName);
  return {
    id,
    hasCard: Boolean(qrPayload),
    row: {icon, tone, chip, title: organisationName, subtitle: timeText, caption},
  };
}

export function describeHostedVisit(visit) {
  const description = describeVisit(visit);
  const isOnSite = visit.actions.canCheckOut;
  const isOverdue = isOnSite && visit.status === 'completed';
  return {
    ...description,
    chip: isOverdue ? {label: i18n.t('visits.notCheckedOut'), tone: 'warning'} : description.chip,
    subtitle:
      isOnSite && !isOverdue
        ? i18n.t('visits.arrivedAt', {time: formatTime(visit.checkedInAt)})
        : joinDetails(formatRelativeDateTime(visit.start), visit.visitorCompany),
  };
}

export function listVisitDetails(visit) {
  const {hostName, siteName, purpose, checkedInAt, checkedOutAt} = describeVisit(visit);
  const details = [
    {icon: 'calendar-outline', name: 'when', value: formatVisitTime(visit)},
    {icon: 'map-marker-outline', name: 'site', value: siteName},
    {icon: 'account-outline', name: 'host', value: hostName},
    {icon: 'text-box-outline', name: 'purpose', value: purpose},
    {icon: 'login', name: 'arrived', value: checkedInAt && formatTime(checkedInAt)},
    {icon: 'logout', name: 'left', value: checkedOutAt && formatTime(checkedOutAt)},
  ];
  return details
    .filter(({value}) => value)
    .map(({icon, name, value}) => ({icon, label: i18n.t(`visits.fields.${name}`), value}));
}
