import {useAttendanceMonth} from '@portico/client/attendance';
import {getCurrentMonth} from '@portico/client/format';
import {useIsAdmin} from '@portico/client/session';
import {useTranslation} from 'react-i18next';
import {DashboardSkeleton, MonthSwitcher, Page, QueryView} from '../../../components/index.js';
import {getPath} from '../../../routing/getPath.js';
import {useScreenParams} from '../../../routing/useScreenParams.js';
import {MonthHistory} from './MonthHistory.jsx';

/** The viewer's month, or with `personId` someone else's. */
export function AttendancePage() {
  const {t} = useTranslation();
  const isAdmin = useIsAdmin();
  const [params, setParams] = useScreenParams();
  const {month, query, person, history} = useAttendanceMonth(params);
  const {personId} = params;
  const listPath = isAdmin
    ? getPath('AttendanceSheet', {period: 'month', month})
    : getPath('TeamAttendance');

  return (
    <Page
      title={t('navigation.screens.Attendance')}
      subtitle={personId ? person?.name : t('attendance.month.subtitle')}
      backTo={personId && listPath}
      actions={
        <MonthSwitcher
          month={month}
          maxMonth={getCurrentMonth()}
          onChange={nextMonth => setParams({month: nextMonth})}
        />
      }
    >
      <QueryView query={query} skeleton={<DashboardSkeleton />}>
        {() => <MonthHistory history={history} personId={personId} />}
      </QueryView>
    </Page>
  );
}
