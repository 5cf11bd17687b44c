import {getYear} from '@portico/domain/leave';
import {useSelector} from 'react-redux';
import {usePagedList} from '../api/index.js';
import {getToday} from '../format/index.js';
import {selectQueueItems} from '../offline/offlineSlice.js';
import {leaveApi} from './leaveApi.js';
import {useLeaveCalendar} from './useLeaveCalendar.js';

/** The balances are those of the year that the calendar shows. */
export function useLeaveDashboard() {
  const calendar = useLeaveCalendar();
  const year = getYear(calendar.month);
  const balancesQuery = leaveApi.useGetLeaveBalancesQuery(year);
  const requests = usePagedList(leaveApi.endpoints.listLeaveRequests);
  const refetch = () =>
    Promise.all([requests.refetch(), balancesQuery.refetch(), calendar.refetch()]);

  return {
    year,
    isCurrentYear: year === getYear(getToday()),
    balancesQuery,
    calendar: {...calendar, refetch},
    requests: {...requests, refetch},
    hasDrafts: useSelector(selectQueueItems).some(item => item.kind === 'leave'),
  };
}
