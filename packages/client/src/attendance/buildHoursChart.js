import {formatDuration, formatNumber, formatWeekdayDate} from '../format/index.js';
import {i18n} from '../i18n/index.js';

/** The props of a BarChart with the time worked on each day. */
export function buildHoursChart(days, getLabel) {
  return {
    label: i18n.t('attendance.month.hoursPerDay'),
    series: [{key: 'minutes', label: i18n.t('attendance.worked'), tone: 'primary'}],
    bars: days.map(day => {
      const minutes = day.record?.workedMinutes ?? 0;
      return {
        key: day.date,
        label: getLabel(day),
        values: {minutes},
        valueLabel: minutes > 0 ? `${formatNumber(minutes / 60)} h` : '',
        description: `${formatWeekdayDate(day.date)}: ${formatDuration(minutes)}`,
      };
    }),
  };
}
