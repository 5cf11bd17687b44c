import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getCurrentMonth, getToday} from '../format/index.js';
import {useErrorText} from '../i18n/index.js';
import {buildCalendarDays} from './buildCalendarDays.js';
import {leaveApi} from './leaveApi.js';

/** `days` is the month's bare grid until its leave has loaded. */
export function useLeaveCalendar() {
  const {t} = useTranslation();
  const getErrorText = useErrorText();
  const [month, setMonth] = useState(getCurrentMonth);
  const [selectedDate, setSelectedDate] = useState(null);
  const {currentData, error, isFetching, refetch} = leaveApi.useGetLeaveCalendarQuery(month);
  const days = buildCalendarDays(month, getToday(), currentData);

  return {
    month,
    setMonth,
    days,
    selectedDay: currentData && days.find(day => day.date === selectedDate),
    selectDay: day => setSelectedDate(day?.date),
    errorText: error && !currentData && !isFetching ? getErrorText(error) : null,
    refetch,
    legend: [
      {label: t('leave.calendar.you'), tone: 'primary'},
      {label: t('leave.calendar.team'), tone: 'accent'},
      {label: t('leave.calendar.holiday'), tone: 'warning'},
    ],
  };
}
