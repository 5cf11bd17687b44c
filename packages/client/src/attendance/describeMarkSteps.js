import {formatDuration, formatShortDate, formatTime, getFirstName} from '../format/index.js';
import {describePunchLocation} from './describePunch.js';

/** The question asked while the previous date's shift can still be ended. */
export function describeShiftChoice(t, {date, inAt, outAt, siteName}) {
  return {
    title: t('attendance.mark.choice.title'),
    message: t('attendance.mark.choice.message', {time: formatTime(inAt), siteName}),
    options: [
      {
        punchType: 'out',
        icon: 'weather-night',
        tone: 'accent',
        title: t('attendance.mark.choice.out'),
        subtitle: t('attendance.mark.choice.outHint', {date: formatShortDate(date)}),
      },
      {
        punchType: 'in',
        icon: 'weather-sunset-up',
        tone: 'warning',
        title: t('attendance.mark.choice.in'),
        subtitle: t(`attendance.mark.choice.${outAt ? 'inHint' : 'inHintWithoutCheckOut'}`),
      },
    ],
  };
}

export function describeMarkResult(t, {punch, workedMinutes}, person) {
  return {
    title: t(`attendance.mark.result.${punch.type}`, {
      time: formatTime(punch.at),
      siteName: punch.siteName,
    }),
    message: t(`attendance.mark.result.${punch.type}Message`, {
      name: getFirstName(person.name),
      duration: formatDuration(workedMinutes),
    }),
    checks: [
      {
        icon: 'face-recognition',
        title: t('attendance.mark.result.face'),
        subtitle: t('attendance.mark.result.faceDetail'),
      },
      {
        icon: 'map-marker-check-outline',
        title: t('attendance.mark.result.location'),
        subtitle: describePunchLocation(punch),
      },
    ],
  };
}
