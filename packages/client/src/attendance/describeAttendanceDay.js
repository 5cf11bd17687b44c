import {isFaultyDay, isInRegularisationWindow} from '@portico/domain/attendance';
import {formatTime, formatWeekdayDate, joinDetails} from '../format/index.js';
import {i18n} from '../i18n/index.js';
import {formatShift, formatShiftRange} from './formatShift.js';
import {getStatusChip} from './getStatusChip.js';

function describeTimes({date, status, record}) {
  if (status === 'partial') return i18n.t('attendance.noCheckOut', {time: formatTime(record.inAt)});
  if (status === 'present') return formatShiftRange(record, date);
  return status === 'absent' ? i18n.t('attendance.noCheckIn') : null;
}

/** The view model of one calendar day. `draft` holds the initial values of a correction form. */
export function describeAttendanceDay(day) {
  const {date, status, holidayName, leaveDays} = day;
  const record = day.record?.inAt ? day.record : null;
  const isInProgress = status === 'present' && !record.outAt;
  const timesText = describeTimes(day);
  const note = joinDetails(
    holidayName,
    record?.source === 'regularised' && i18n.t('attendance.regularised'),
    leaveDays === 0.5 && i18n.t('attendance.halfDayLeave'),
  );
  return {
    date,
    status,
    title: formatWeekdayDate(date),
    subtitle: joinDetails(timesText, note),
    timesText,
    note,
    chip: getStatusChip(isInProgress ? 'in_progress' : status),
    shift: formatShift(record, date),
    hasCheckIn: Boolean(record),
    isComplete: Boolean(record?.outAt),
    siteName: record?.siteName,
    draft: {
      date,
      inTime: record ? formatTime(record.inAt) : '',
      outTime: record?.outAt ? formatTime(record.outAt) : '',
    },
  };
}

/** What the viewer can do about a day. `isOwn` is whether it is their own. */
export function getRegularisationState(day, {today, pendingRegularisations, isOwn}) {
  const pendingRequest = pendingRegularisations.find(request => request.date === day.date);
  const canRegularise = isOwn && !pendingRequest && isInRegularisationWindow(day.date, today);
  return {
    pendingRequestId: pendingRequest?.id,
    canRegularise,
    needsRegularising: canRegularise && isFaultyDay(day),
  };
}
