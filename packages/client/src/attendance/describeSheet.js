import {formatDuration, formatNumber, joinDetails} from '../format/index.js';
import {i18n} from '../i18n/index.js';
import {describeAttendanceDay} from './describeAttendanceDay.js';
import {getCalendarMark, listStatusCounts} from './describeMonth.js';

export function describeDayRow({person, ...day}) {
  const row = describeAttendanceDay(day);
  return {
    ...row,
    id: person.id,
    person,
    subtitle: joinDetails(row.timesText, row.isComplete && row.shift.worked),
    caption: joinDetails(row.siteName, row.note),
  };
}

export function describeMonthRow({person, summary, statuses}) {
  return {
    id: person.id,
    person,
    counts: listStatusCounts(summary),
    workedText: formatDuration(summary.workedMinutes),
    marks: statuses.map(getCalendarMark),
  };
}

/** `period` is day or month. */
export function describeTotals(totals, period) {
  const {recordCount, workedMinutes, partialCount, correctedCount, anonymisedCount} = totals;
  return {
    figures: [
      {
        key: 'records',
        icon: 'account-check-outline',
        tone: 'success',
        label: i18n.t(`attendance.sheet.recordCount.${period}`),
        value: formatNumber(recordCount),
      },
      {
        key: 'hours',
        icon: 'timer-outline',
        tone: 'primary',
        label: i18n.t('attendance.month.hours'),
        value: formatNumber(workedMinutes / 60),
      },
      {
        key: 'partial',
        icon: 'circle-half-full',
        tone: 'warning',
        label: i18n.t('attendance.sheet.filters.partial'),
        value: formatNumber(partialCount),
      },
      {
        key: 'corrected',
        icon: 'clock-edit-outline',
        tone: 'accent',
        label: i18n.t('attendance.sheet.correctedCount'),
        value: formatNumber(correctedCount),
      },
    ],
    note:
      anonymisedCount > 0 ? i18n.t('attendance.sheet.anonymised', {count: anonymisedCount}) : null,
  };
}
