import {SHEET_FILTERS} from '@portico/domain/attendance';
import {getMonthRange} from '@portico/domain/leave';
import {useTranslation} from 'react-i18next';
import {usePagedList} from '../api/index.js';
import {useSearch} from '../forms/index.js';
import {attendanceApi} from './attendanceApi.js';
import {describeDayRow, describeMonthRow, describeTotals} from './describeSheet.js';
import {getDaySwitcherProps, isValidDate, resolveDate, resolveMonth} from './periodParams.js';

const PERIODS = ['day', 'month'];

/**
 * The admin's sheet. `{period, date, month, siteId, filter}` live in the screen's `params`, so that
 * they survive a visit to a day's detail and other screens can link to a selection.
 */
export function useAttendanceSheet(params, setParams) {
  const {t} = useTranslation();
  const search = useSearch();
  const period = PERIODS.includes(params.period) ? params.period : 'day';
  const filter = SHEET_FILTERS.includes(params.filter) ? params.filter : undefined;
  const date = resolveDate(params.date);
  const month = resolveMonth(params.month);
  const {siteId} = params;
  const isDay = period === 'day';

  const dayList = usePagedList(
    attendanceApi.endpoints.listDaySheet,
    {date, siteId, filter, search: search.term},
    {skip: !isDay, mapItem: describeDayRow},
  );
  const monthList = usePagedList(
    attendanceApi.endpoints.listMonthSheet,
    {month, siteId, search: search.term},
    {skip: isDay, mapItem: describeMonthRow},
  );
  const range = isDay ? {from: date, to: date} : getMonthRange(month);
  const totalsQuery = attendanceApi.useGetAttendanceTotalsQuery({...range, siteId});
  const totals = totalsQuery.error ? totalsQuery.currentData : totalsQuery.data;
  const bindParam = (name, value) => ({value, onChange: next => setParams({[name]: next})});

  function setDate(nextDate) {
    if (isValidDate(nextDate)) setParams({date: nextDate});
  }

  return {
    isDay,
    month,
    search,
    list: isDay ? dayList : monthList,
    totals: totals && describeTotals(totals, period),
    periodTabs: {
      ...bindParam('period', period),
      options: PERIODS.map(value => ({value, label: t(`attendance.sheet.periods.${value}`)})),
    },
    filterChips: {
      ...bindParam('filter', filter ?? 'all'),
      options: [
        {value: 'all', label: t('common.all')},
        ...SHEET_FILTERS.map(value => ({value, label: t(`attendance.sheet.filters.${value}`)})),
      ],
    },
    siteField: bindParam('siteId', siteId),
    dateField: {value: date, onChange: setDate},
    daySwitcher: getDaySwitcherProps(date, setDate),
    setMonth: nextMonth => setParams({month: nextMonth}),
  };
}
