import {Text} from '@mantine/core';
import {useAttendanceMonth} from '@portico/client/attendance';
import {formatMonth} from '@portico/client/format';
import {DashboardSkeleton, QueryView} from '../../../components/index.js';
import {MonthHistory} from '../../attendance/history/MonthHistory.jsx';

export function EmployeeMonth({personId}) {
  const {month, query, history} = useAttendanceMonth({personId});
  return (
    <>
      <Text component="h2" variant="title" mt="sm">
        {formatMonth(month)}
      </Text>
      <QueryView query={query} skeleton={<DashboardSkeleton />}>
        {() => <MonthHistory history={history} personId={personId} />}
      </QueryView>
    </>
  );
}
