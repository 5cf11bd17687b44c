import {isOverdrawn} from '@portico/domain/leave';
import {getRequestStatusChip} from '../approvals/getRequestStatusChip.js';
import {formatDateTime, formatNumber, joinDetails} from '../format/index.js';
import {i18n} from '../i18n/index.js';
import {
  CATEGORY_APPEARANCES,
  formatDayCount,
  formatLeaveDates,
  formatLeaveLength,
} from './formatLeave.js';

export function describeBalance({typeId, name, category, yearlyDays, remainingDays, pendingDays}) {
  const remaining = formatNumber(remainingDays);
  const yearly = formatNumber(yearlyDays);
  return {
    ...CATEGORY_APPEARANCES[category],
    typeId,
    name,
    remainingText: remaining,
    yearlyText: i18n.t('leave.balance.ofYearly', {yearly}),
    pendingText:
      pendingDays > 0 ? i18n.t('leave.balance.pending', {days: formatNumber(pendingDays)}) : null,
    summaryText: i18n.t('leave.balance.summary', {name, remaining, yearly}),
    fraction: yearlyDays > 0 ? Math.max(remainingDays / yearlyDays, 0) : 0,
  };
}

/** What a charge of `{year, days, remainingDays}` would leave, as `{year, isOverdrawn, text}`. */
export function describeChargeEffect(charge) {
  const {year, days, remainingDays} = charge;
  const key = isOverdrawn(charge) ? 'leave.form.overBalance' : 'leave.form.leftAfter';
  const text = i18n.t(key, {year, days: formatDayCount(Math.abs(remainingDays - days))});
  return {year, isOverdrawn: isOverdrawn(charge), text};
}

export function describeLeaveRequest(request) {
  return {
    ...CATEGORY_APPEARANCES[request.category],
    title: formatLeaveDates(request),
    subtitle: joinDetails(request.typeName, formatLeaveLength(request)),
    chip: getRequestStatusChip(request),
  };
}

export function listLeaveDetailRows(request) {
  const {typeName, reason, createdAt} = request;
  const rows = [
    {
      icon: 'calendar-range-outline',
      label: i18n.t('leave.detail.dates'),
      value: formatLeaveDates(request),
    },
    {
      icon: 'timer-outline',
      label: i18n.t('leave.detail.length'),
      value: formatLeaveLength(request),
    },
    {icon: 'tag-outline', label: i18n.t('leave.form.type'), value: typeName},
    {icon: 'text-box-outline', label: i18n.t('leave.form.reason'), value: reason},
    {
      icon: 'send-outline',
      label: i18n.t('approvals.detail.submitted'),
      value: formatDateTime(createdAt),
    },
  ];
  return rows.filter(row => row.value);
}

export function describeTeamLeave(leave) {
  return {
    id: leave.id,
    name: leave.personName,
    datesText: joinDetails(formatLeaveDates(leave), leave.halfDay && i18n.t('leave.halfDay')),
  };
}

/** The balances that an approver sees: one for each year that the request is charged to. */
export function listRequestBalances({typeName, category, status, charges}) {
  return charges.map(charge => ({
    ...describeBalance({
      ...charge,
      category,
      name: i18n.t('leave.detail.balanceOfYear', {name: typeName, year: charge.year}),
    }),
    effect: status === 'pending' ? describeChargeEffect(charge) : null,
  }));
}
