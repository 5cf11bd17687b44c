import {useTeamDay} from '@portico/client/attendance';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  PagedList,
  PeriodSwitcher,
  Screen,
  StackHeader,
  Toolbar,
} from '../../components/index.js';
import {PersonDayRow} from './PersonDayRow.js';

export function TeamAttendanceScreen({navigation, route: {params = {}}}) {
  const {t} = useTranslation();
  const {list, daySwitcher} = useTeamDay(params, navigation.setParams);
  return (
    <Screen
      header={<StackHeader title={t('navigation.screens.TeamAttendance')} />}
      isScrollable={false}
      isPadded={false}
    >
      <Toolbar>
        <PeriodSwitcher {...daySwitcher} />
      </Toolbar>
      <PagedList
        list={list}
        renderItem={row => <PersonDayRow row={row} />}
        emptyState={
          <EmptyState
            illustration="people"
            title={t('attendance.team.emptyTitle')}
            message={t('attendance.team.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
