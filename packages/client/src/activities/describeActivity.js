import {formatDateTime, formatRelativeDateTime, formatTime, joinDetails} from '../format/index.js';
import {i18n} from '../i18n/index.js';

// Five decimal places of a degree are about 1 m.
const COORDINATE_DECIMAL_COUNT = 5;

function listDetailRows({at, recordedOfflineAt, siteName, lat, lng}) {
  const rows = [
    {
      icon: 'cloud-off-outline',
      label: i18n.t('activities.recordedOffline'),
      value: recordedOfflineAt && formatDateTime(recordedOfflineAt),
    },
    {
      icon: 'clock-outline',
      label: i18n.t(recordedOfflineAt ? 'activities.received' : 'activities.stamped'),
      value: formatDateTime(at),
    },
    {icon: 'office-building-outline', label: i18n.t('common.site'), value: siteName},
    {
      icon: 'map-marker-outline',
      label: i18n.t('activities.location'),
      value: [lat, lng].map(degrees => degrees.toFixed(COORDINATE_DECIMAL_COUNT)).join(', '),
    },
  ];
  return rows.filter(row => row.value);
}

export function describeActivity(activity) {
  const {at, siteName, recordedOfflineAt} = activity;
  return {
    ...activity,
    stampText: joinDetails(formatTime(at), siteName),
    offlineText:
      recordedOfflineAt &&
      joinDetails(i18n.t('activities.recordedOffline'), formatRelativeDateTime(recordedOfflineAt)),
    detailRows: listDetailRows(activity),
  };
}
