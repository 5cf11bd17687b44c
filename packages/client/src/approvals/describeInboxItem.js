import {
  formatRelativeDay,
  formatTimeAgo,
  formatTimeRange,
  formatTime,
  formatWeekdayDate,
  joinDetails,
} from '../format/index.js';
import {i18n} from '../i18n/index.js';
import {formatLeaveDates, formatLeaveLength} from '../leave/formatLeave.js';
import {getRequestStatusChip} from './getRequestStatusChip.js';

const SUMMARY_FORMATTERS = {
  leave: request => joinDetails(formatLeaveDates(request), formatLeaveLength(request)),
  regularisation: ({date, inAt, outAt}) =>
    joinDetails(formatWeekdayDate(date), outAt ? formatTimeRange(inAt, outAt) : formatTime(inAt)),
  visit: ({start, end}) => joinDetails(formatRelativeDay(start), formatTimeRange(start, end)),
};

function getChip({status, subject, summary, isOverdue}) {
  if (status !== 'pending') return getRequestStatusChip({status});
  if (subject === 'visit' && !summary.isIdVerified) {
    return {label: i18n.t('approvals.inbox.idNotVerified'), tone: 'danger'};
  }
  return isOverdue ? {label: i18n.t('approvals.inbox.overdue'), tone: 'warning'} : undefined;
}

export function describeInboxItem(item) {
  const {id, subject, subjectId, requesterName, summary, submittedAt, decidedAt} = item;
  return {
    id,
    params: {subject, id: subjectId},
    title: requesterName,
    subtitle: SUMMARY_FORMATTERS[subject](summary),
    caption: joinDetails(
      summary.typeName ?? summary.siteName,
      formatTimeAgo(decidedAt ?? submittedAt),
    ),
    chip: getChip(item),
  };
}
