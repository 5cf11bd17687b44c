import {addDays, countWorkedMinutes, isOvernightShift} from '@portico/domain/attendance';
import {useTranslation} from 'react-i18next';
import {formatDuration, formatWeekdayDate} from '../format/index.js';
import {useSiteOptions} from '../sites/index.js';
import {attendanceApi} from './attendanceApi.js';
import {describeAttendanceDay} from './describeAttendanceDay.js';
import {isValidDate} from './periodParams.js';

function getShiftNotice(t, {date, inTime, outTime}, today) {
  if (!inTime) return null;
  if (!outTime) {
    return date === today
      ? {icon: 'timer-outline', message: t('regularisation.form.stillWorking')}
      : null;
  }
  const isOvernight = isOvernightShift({inTime, outTime});
  const outDate = isOvernight ? addDays(date, 1) : date;
  // Wall-clock time: clients have no time-zone rules, and the server applies daylight saving.
  const minutes = countWorkedMinutes({
    inAt: `${date}T${inTime}:00Z`,
    outAt: `${outDate}T${outTime}:00Z`,
  });
  return {
    icon: isOvernight ? 'weather-night' : 'timer-outline',
    title: t('regularisation.form.duration', {duration: formatDuration(minutes)}),
    message: isOvernight
      ? t('regularisation.form.overnight', {date: formatWeekdayDate(outDate)})
      : undefined,
  };
}

/** What a regularisation or correction form says about its `{personId?, date, inTime, outTime}`. */
export function useShiftHints(values) {
  const {t} = useTranslation();
  const {sites} = useSiteOptions();
  const {date, personId} = values;
  const hasDate = isValidDate(date);
  const {currentData: day} = attendanceApi.useGetAttendanceDayQuery(
    {date, personId},
    {skip: !hasDate},
  );
  const recorded = day && describeAttendanceDay(day);
  return {
    recordedText:
      recorded &&
      t('regularisation.form.recorded', {times: recorded.timesText ?? recorded.chip.label}),
    notice: hasDate ? getShiftNotice(t, values, day?.today) : null,
    hasSiteChoice: sites.length > 1,
    defaultSiteLabel: t(`regularisation.form.${day?.record ? 'recordedSite' : 'usualSite'}`),
  };
}
