import {formatDistance} from '../format/index.js';
import {i18n} from '../i18n/index.js';
import {formatShiftTime} from './formatShift.js';

const PUNCH_APPEARANCES = {
  in: {icon: 'login', tone: 'success'},
  out: {icon: 'logout', tone: 'accent'},
};

export function describePunchLocation({siteName, distanceM}) {
  return i18n.t('attendance.mark.result.locationDetail', {
    siteName,
    distance: formatDistance(distanceM),
  });
}

/** A punch of the record of `date`, as `{id, icon, tone, title, subtitle}`. */
export function describePunch(punch, date) {
  return {
    id: punch.id,
    ...PUNCH_APPEARANCES[punch.type],
    title: i18n.t(`attendance.day.punch.${punch.type}`, {time: formatShiftTime(punch.at, date)}),
    subtitle: describePunchLocation(punch),
  };
}
