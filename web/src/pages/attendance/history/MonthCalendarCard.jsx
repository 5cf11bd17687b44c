import {useAttendanceMonth} from '@portico/client/attendance';
import {formatMonth} from '@portico/client/format';
import {Card, ListSkeleton, QueryView} from '../../../components/index.js';
import {getPath} from '../../../routing/getPath.js';
import {MonthCalendar} from './MonthCalendar.jsx';

/** Links to the other days of `month`, for `personId` or else the viewer. */
export function MonthCalendarCard({month, personId}) {
  const {query, history} = useAttendanceMonth({month, personId});
  const getDayPath = date => getPath('AttendanceDay', {date, personId});
  return (
    <Card title={formatMonth(month)} visibleFrom="lg">
      <QueryView query={query} skeleton={<ListSkeleton rowCount={4} />}>
        {() => <MonthCalendar cells={history.cells} getDayPath={getDayPath} />}
      </QueryView>
    </Card>
  );
}
