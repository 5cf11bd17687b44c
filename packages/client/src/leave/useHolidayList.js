import {getYear} from '@portico/domain/leave';
import {MAX_YEAR, MIN_YEAR} from '@portico/domain/validation';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usePagedList} from '../api/index.js';
import {getToday} from '../format/index.js';
import {leavePolicyApi} from './leavePolicyApi.js';

export function useHolidayList() {
  const {t} = useTranslation();
  const [year, setYear] = useState(() => getYear(getToday()));
  return {
    list: usePagedList(leavePolicyApi.endpoints.listHolidays, {year}),
    yearSwitcher: {
      label: String(year),
      previousLabel: t('leave.holidays.previousYear'),
      nextLabel: t('leave.holidays.nextYear'),
      onPrevious: year > MIN_YEAR ? () => setYear(year - 1) : undefined,
      onNext: year < MAX_YEAR ? () => setYear(year + 1) : undefined,
    },
    emptyState: {
      illustration: 'calendar',
      title: t('leave.holidays.emptyTitle', {year}),
      message: t('leave.holidays.emptyMessage'),
    },
  };
}
