import {
  formatNumber,
  formatRelativeDateTime,
  formatShortDate,
  formatWeekdayDate,
  joinDetails,
  parseInstant,
} from '../format/index.js';
import {i18n} from '../i18n/index.js';

const MAX_SUMMARISED_ITEM_COUNT = 2;

const getSecurityLink = tab => ({screen: 'Security', params: {tab}});

const ATTENTION_KINDS = {
  spoof: {icon: 'incognito-off', tone: 'danger', ...getSecurityLink('attempts')},
  lock: {icon: 'lock-outline', tone: 'danger', ...getSecurityLink('locks')},
  offline_kiosk: {icon: 'wifi-off', tone: 'danger', screen: 'Kiosks'},
  duplicate: {icon: 'account-multiple-outline', tone: 'warning', ...getSecurityLink('duplicates')},
  id_review: {
    icon: 'card-account-details-outline',
    tone: 'warning',
    ...getSecurityLink('idReviews'),
  },
  reset_request: {icon: 'face-recognition', tone: 'primary', ...getSecurityLink('resets')},
  webcam: {icon: 'webcam', tone: 'primary', ...getSecurityLink('webcams')},
  deletion_request: {icon: 'account-remove-outline', tone: 'accent', screen: 'DeletionRequests'},
};

const translateCount = (key, count) => i18n.t(key, {count, value: formatNumber(count)});

function describeAttentionItem({kind, count, personName, purpose, at}) {
  return {
    kind,
    ...ATTENTION_KINDS[kind],
    title: i18n.t(`overview.kinds.${kind}.count`, {count}),
    subtitle:
      kind === 'spoof'
        ? joinDetails(
            personName,
            i18n.t(`overview.purposes.${purpose}`),
            formatRelativeDateTime(at),
          )
        : i18n.t(`overview.kinds.${kind}.hint`),
  };
}

function summariseAttention(items) {
  if (items.length === 0) return i18n.t('overview.allClear');
  return items.length > MAX_SUMMARISED_ITEM_COUNT
    ? i18n.t('overview.andMore', {items: items[0].title})
    : items.map(item => item.title).join(', ');
}

function listStats(overview, attentionItems, siteId) {
  const getSheetLink = filter => ({
    screen: 'AttendanceSheet',
    params: {date: overview.date, siteId, filter},
  });
  const {screen, params} = attentionItems[0] ?? {screen: 'Security'};
  return [
    {
      ...getSheetLink('checked_in'),
      icon: 'account-check-outline',
      tone: 'success',
      label: i18n.t('overview.checkedIn'),
      value: formatNumber(overview.checkedInCount),
      caption: translateCount('overview.ofEmployees', overview.employeeCount),
    },
    {
      ...getSheetLink('leave'),
      icon: 'beach',
      tone: 'accent',
      label: i18n.t('overview.onLeave'),
      value: formatNumber(overview.onLeaveCount),
      caption: overview.isWorkingDay
        ? i18n.t('overview.notIn', {value: formatNumber(overview.notInCount)})
        : i18n.t('overview.dayOff'),
    },
    {
      screen: 'OnSite',
      icon: 'badge-account-outline',
      tone: 'primary',
      label: i18n.t('overview.visitors'),
      value: formatNumber(overview.visitorCount),
      caption: translateCount('overview.expected', overview.expectedVisitorCount),
    },
    {
      screen,
      params,
      ...(attentionItems.length > 0
        ? {icon: 'shield-alert-outline', tone: 'danger'}
        : {icon: 'shield-check-outline', tone: 'success'}),
      label: i18n.t('overview.attention'),
      value: formatNumber(overview.attention.reduce((sum, item) => sum + item.count, 0)),
      caption: summariseAttention(attentionItems),
    },
  ];
}

function describeTrendBar({date, presentCount, leaveCount}, previousDay) {
  const startsMonth = !previousDay || !parseInstant(date).isSame(previousDay.date, 'month');
  const presentText = `${i18n.t('overview.present')} ${formatNumber(presentCount)}`;
  const leaveText = `${i18n.t('overview.onLeave')} ${formatNumber(leaveCount)}`;
  return {
    key: date,
    label: startsMonth ? formatShortDate(date) : String(parseInstant(date).date()),
    values: {presentCount, leaveCount},
    valueLabel: formatNumber(presentCount),
    description: `${formatWeekdayDate(date)}: ${presentText}, ${leaveText}`,
  };
}

export function describeOverview(overview, siteId) {
  const {trend} = overview;
  const attentionItems = overview.attention.map(describeAttentionItem);
  return {
    stats: listStats(overview, attentionItems, siteId),
    attentionItems,
    hasTrend: trend.some(day => day.presentCount + day.leaveCount > 0),
    chart: {
      label: i18n.t('overview.trend', {count: trend.length}),
      series: [
        {key: 'presentCount', label: i18n.t('overview.present'), tone: 'primary'},
        {key: 'leaveCount', label: i18n.t('overview.onLeave'), tone: 'accent'},
      ],
      bars: trend.map((day, index) => describeTrendBar(day, trend[index - 1])),
    },
  };
}
