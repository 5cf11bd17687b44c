import {usePerson} from '../session/index.js';
import {attendanceApi} from './attendanceApi.js';
import {describeMonth} from './describeMonth.js';
import {resolveMonth} from './periodParams.js';

/** The month of `personId`, or the viewer's own. `history` is undefined until it has loaded. */
export function useAttendanceMonth(params) {
  const viewer = usePerson();
  const month = resolveMonth(params.month);
  const query = attendanceApi.useGetAttendanceMonthQuery({month, personId: params.personId});
  const data = query.currentData;
  return {
    month,
    query: {...query, data},
    person: query.data?.person,
    history: data && describeMonth(data, {isOwn: data.person.id === viewer.id}),
  };
}
