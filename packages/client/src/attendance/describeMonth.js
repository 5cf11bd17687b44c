import {formatDuration, formatLongDate, formatNumber, parseInstant} from '../format/index.js';
import {i18n} from '../i18n/index.js';
import {buildHoursChart} from './buildHoursChart.js';
import {describeAttendanceDay, getRegularisationState} from './describeAttendanceDay.js';
import {getStatusChip} from './getStatusChip.js';

const MARKED_STATUSES = ['present', 'partial', 'absent', 'leave', 'holiday'];
const SUMMARY_FIELDS = {
  present: 'presentDays',
  partial: 'partialDays',
  absent: 'absentDays',
  leave: 'leaveDays',
};

const getDayNumber = day => String(parseInstant(day.date).date());

/** The chip that marks a status in a calendar, or null for a day that stays blank. */
export function getCalendarMark(status) {
  return MARKED_STATUSES.includes(status) ? getStatusChip(status) : null;
}

export function listCalendarMarks() {
  return MARKED_STATUSES.map(getStatusChip);
}

/** A month's day counts, each as a status chip with `count`, its `value` and a full `text`. */
export function listStatusCounts(summary) {
  return Object.entries(SUMMARY_FIELDS).map(([status, field]) => {
    const chip = getStatusChip(status);
    const value = formatNumber(summary[field]);
    return {...chip, status, count: summary[field], value, text: `${chip.label} ${value}`};
  });
}

/** One chip for each mark that the month has. */
function buildLegend(days, summary) {
  const chips = listStatusCounts(summary)
    .filter(({count}) => count > 0)
    .map(({tone, icon, text}) => ({tone, icon, label: text}));
  return days.some(day => day.status === 'holiday') ? [...chips, getStatusChip('holiday')] : chips;
}

function describeCell(day, today) {
  return {
    date: day.date,
    dayNumber: getDayNumber(day),
    weekday: parseInstant(day.date).isoWeekday(),
    mark: getCalendarMark(day.status),
    isToday: day.date === today,
    isFuture: day.date > today,
    label: `${formatLongDate(day.date)}: ${getStatusChip(day.status).label}`,
  };
}

export function describeMonth({days, summary, today, pendingRegularisations}, {isOwn}) {
  const rows = days
    .filter(day => day.date <= today && MARKED_STATUSES.includes(day.status))
    .map(day => ({
      ...describeAttendanceDay(day),
      ...getRegularisationState(day, {today, pendingRegularisations, isOwn}),
    }))
    .reverse();
  return {
    cells: days.map(day => describeCell(day, today)),
    rows,
    counts: listStatusCounts(summary),
    legend: buildLegend(days, summary),
    hasHours: summary.workedMinutes > 0,
    workedText: formatDuration(summary.workedMinutes),
    averageText: i18n.t('attendance.month.average', {
      duration: formatDuration(summary.averageMinutes),
    }),
    chart: buildHoursChart(days, getDayNumber),
  };
}
