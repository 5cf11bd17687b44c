import {countWorkedMinutes, getOpenUntil} from '@portico/domain/attendance';
import {DATE_FORMAT} from '@portico/domain/validation';
import {useEffect} from 'react';
import {
  formatDuration,
  formatLongDate,
  formatShortDate,
  getWeekdayNames,
  joinDetails,
  parseInstant,
} from '../format/index.js';
import {i18n, useErrorText} from '../i18n/index.js';
import {attendanceApi} from './attendanceApi.js';
import {buildHoursChart} from './buildHoursChart.js';
import {formatShift, listShiftFigures} from './formatShift.js';
import {getStatusChip} from './getStatusChip.js';
import {useServerTime} from './useServerTime.js';

function getTodayChip({status, record}, isAtWork) {
  if (isAtWork) {
    const label = i18n.t('attendance.home.inAtSite', {siteName: record.siteName});
    return {label, tone: 'success', icon: 'check-circle'};
  }
  if (record?.outAt) {
    return {label: i18n.t('attendance.home.checkedOut'), tone: 'accent', icon: 'logout'};
  }
  if (record) return getStatusChip('partial');
  const chip = getStatusChip(status);
  return status === 'leave' ? {...chip, label: i18n.t('attendance.home.onLeave')} : chip;
}

function describeToday(today, serverTime) {
  const {date, record, holidayName, recentDays} = today;
  const isAtWork =
    Boolean(record) && !record.outAt && serverTime.isBefore(getOpenUntil(record.inAt));
  const chip = getTodayChip(today, isAtWork);
  const workedMinutes = countWorkedMinutes({
    inAt: record?.inAt,
    outAt: isAtWork ? serverTime : record?.outAt,
  });
  const isNightShift = record && record.date !== date;
  return {
    subtitle: joinDetails(
      formatLongDate(date),
      holidayName,
      isNightShift && i18n.t('attendance.home.shiftFrom', {date: formatShortDate(record.date)}),
    ),
    chip,
    buttonTone: record ? chip.tone : 'primary',
    figures: listShiftFigures({
      ...formatShift(record, record?.date),
      worked: formatDuration(workedMinutes),
    }),
    hasRecentHours: recentDays.some(day => day.record?.outAt),
    chart: buildHoursChart(
      recentDays,
      day => getWeekdayNames()[parseInstant(day.date).isoWeekday() - 1],
    ),
  };
}

/** Today's status for Home. `today` is undefined until `query` has data. */
export function useToday() {
  const query = attendanceApi.useGetTodayQuery();
  const getErrorText = useErrorText();
  const {data, refetch} = query;
  const serverTime = useServerTime(query);
  const hasDateChanged = Boolean(data) && serverTime.format(DATE_FORMAT) !== data.date;

  useEffect(() => {
    if (hasDateChanged) refetch();
  }, [hasDateChanged, refetch]);

  const hasFailed = !data && query.isError && !query.isFetching;
  return {
    query,
    today: data && describeToday(data, serverTime),
    errorText: hasFailed ? getErrorText(query.error) : null,
  };
}
