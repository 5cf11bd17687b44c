import {addDays} from '@portico/domain/attendance';
import moment from 'moment';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {formatDateRange, formatLongDate, getWeekdayNames} from '../format/index.js';

const DAYS_PER_PAGE = 7;

function describeDay(date) {
  return {
    value: date,
    caption: getWeekdayNames('short')[moment(date).isoWeekday() - 1],
    text: String(moment(date).date()),
    label: formatLongDate(date),
  };
}

/** Pages of seven days from the site's `today`. The page that is shown holds the selected date. */
export function useDatePicker({today, initialDate = today, onChange}) {
  const {t} = useTranslation();
  const [chosenDate, setChosenDate] = useState(initialDate);
  const date = chosenDate < today ? today : chosenDate;
  const pageIndex = Math.floor(moment(date).diff(today, 'days') / DAYS_PER_PAGE);
  const dates = Array.from({length: DAYS_PER_PAGE}, (_, index) =>
    addDays(today, pageIndex * DAYS_PER_PAGE + index),
  );

  function selectDate(nextDate) {
    setChosenDate(nextDate);
    if (nextDate !== date) onChange();
  }

  return {
    date,
    options: dates.map(describeDay),
    selectDate,
    pageSwitcher: {
      label: formatDateRange(dates[0], dates[DAYS_PER_PAGE - 1]),
      previousLabel: t('visits.booking.previousWeek'),
      nextLabel: t('visits.booking.nextWeek'),
      onPrevious: pageIndex > 0 ? () => selectDate(addDays(date, -DAYS_PER_PAGE)) : undefined,
      onNext: () => selectDate(addDays(date, DAYS_PER_PAGE)),
    },
  };
}
