import {usePagedList} from '../api/index.js';
import {attendanceApi} from './attendanceApi.js';
import {describeDayRow} from './describeSheet.js';
import {getDaySwitcherProps, resolveDate} from './periodParams.js';

/** The day of the viewer's reports. The date lives in the screen's `params`. */
export function useTeamDay(params, setParams) {
  const date = resolveDate(params.date);
  return {
    date,
    list: usePagedList(attendanceApi.endpoints.listTeamDay, {date}, {mapItem: describeDayRow}),
    daySwitcher: getDaySwitcherProps(date, nextDate => setParams({date: nextDate})),
  };
}
