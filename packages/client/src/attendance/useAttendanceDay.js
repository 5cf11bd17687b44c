import {isAdmin} from '@portico/domain/accounts';
import {isFaultyDay} from '@portico/domain/attendance';
import {formatDateTime, formatLongDate, formatTime, joinDetails} from '../format/index.js';
import {i18n} from '../i18n/index.js';
import {usePerson} from '../session/index.js';
import {attendanceApi} from './attendanceApi.js';
import {describeAttendanceDay, getRegularisationState} from './describeAttendanceDay.js';
import {describePunch} from './describePunch.js';
import {formatShiftRange, listShiftFigures} from './formatShift.js';
import {resolveDate} from './periodParams.js';

function getCorrectionTitle(correction, date) {
  if (!correction.inAt) return i18n.t('attendance.day.correctedToAbsent');
  const times = correction.outAt
    ? formatShiftRange(correction, date)
    : i18n.t('attendance.day.checkInAt', {time: formatTime(correction.inAt)});
  return i18n.t('attendance.day.correctedTo', {times});
}

function describeCorrection(correction, date) {
  const {id, origin, authorName, reason, appliedAt} = correction;
  const originText =
    origin === 'admin'
      ? i18n.t('attendance.day.byAdmin', {name: authorName ?? i18n.t('common.deletedPerson')})
      : i18n.t('attendance.day.byRegularisation');
  return {
    id,
    icon: origin === 'admin' ? 'shield-edit-outline' : 'clock-edit-outline',
    tone: 'primary',
    title: getCorrectionTitle(correction, date),
    subtitle: reason,
    caption: joinDetails(originText, formatDateTime(appliedAt)),
  };
}

function getNotice(day, {isOwn, canRegularise, pendingRequestId}) {
  if (pendingRequestId) {
    return {tone: 'primary', icon: 'timer-sand', message: i18n.t('attendance.day.pendingNotice')};
  }
  if (!isFaultyDay(day)) return null;
  const sentences = [i18n.t(`attendance.day.${day.status}Notice`)];
  if (isOwn && !canRegularise) sentences.push(i18n.t('attendance.day.tooOldNotice'));
  return {tone: 'warning', message: sentences.join(' ')};
}

function describeDayDetail(day, viewer) {
  const {date, person, today, pendingRegularisations} = day;
  const isOwn = person.id === viewer.id;
  const summary = describeAttendanceDay(day);
  const regularisation = getRegularisationState(day, {today, pendingRegularisations, isOwn});
  return {
    ...summary,
    ...regularisation,
    person,
    isOwn,
    canCorrect: isAdmin(viewer) && !regularisation.canRegularise,
    caption: joinDetails(summary.siteName, summary.note),
    figures: listShiftFigures(summary.shift),
    notice: getNotice(day, {...regularisation, isOwn}),
    punches: day.punches.map(punch => describePunch(punch, date)),
    corrections: day.corrections.map(correction => describeCorrection(correction, date)),
  };
}

/** A day of `personId`, or the viewer's own. `day` is undefined until it has loaded. */
export function useAttendanceDay(params) {
  const viewer = usePerson();
  const date = resolveDate(params.date);
  const query = attendanceApi.useGetAttendanceDayQuery({date, personId: params.personId});
  const data = query.currentData;
  return {
    date,
    month: date.slice(0, 7),
    title: formatLongDate(date),
    query: {...query, data},
    day: data && describeDayDetail(data, viewer),
  };
}
