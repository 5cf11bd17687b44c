import {getRequestStatusChip} from '../approvals/index.js';
import {
  describePunch,
  formatShift,
  formatShiftRange,
  listShiftFigures,
} from '../attendance/index.js';
import {formatDateTime, formatLongDate, formatWeekdayDate} from '../format/index.js';
import {i18n} from '../i18n/index.js';

export function describeRegularisation(request) {
  return {
    id: request.id,
    title: formatWeekdayDate(request.date),
    timesText: formatShiftRange(request, request.date),
    reason: request.reason,
    chip: getRequestStatusChip(request),
  };
}

/** The day's times without and with the request, and its punches. */
export function describeComparison(request) {
  const {date, status, before, punches} = request;
  const beforeTexts = formatShift(before, date);
  return {
    title: formatLongDate(date),
    chip: getRequestStatusChip(request),
    details: [
      {icon: 'text-box-outline', label: i18n.t('regularisation.reason'), value: request.reason},
      {icon: 'map-marker-outline', label: i18n.t('common.site'), value: request.siteName},
      {
        icon: 'send-outline',
        label: i18n.t('regularisation.detail.sent'),
        value: formatDateTime(request.createdAt),
      },
    ],
    afterLabel: i18n.t(`regularisation.detail.${status === 'approved' ? 'after' : 'requested'}`),
    rows: listShiftFigures(formatShift(request, date)).map(({key, label, value}) => ({
      key,
      label,
      before: beforeTexts[key],
      after: value,
      isChanged: beforeTexts[key] !== value,
    })),
    punches: punches.map(punch => describePunch(punch, date)),
  };
}
