import {useTeamDay} from '@portico/client/attendance';
import {formatLongDate} from '@portico/client/format';
import {useTranslation} from 'react-i18next';
import {Card, EmptyState, Page, PeriodSwitcher} from '../../../components/index.js';
import {useScreenParams} from '../../../routing/useScreenParams.js';
import {PeopleDayTable} from './PeopleDayTable.jsx';

export function TeamAttendancePage() {
  const {t} = useTranslation();
  const {date, list, daySwitcher} = useTeamDay(...useScreenParams());
  const title = t('navigation.screens.TeamAttendance');
  return (
    <Page
      title={title}
      subtitle={formatLongDate(date)}
      actions={<PeriodSwitcher {...daySwitcher} />}
    >
      <Card>
        <PeopleDayTable
          label={title}
          list={list}
          emptyState={
            <EmptyState
              illustration="people"
              title={t('attendance.team.emptyTitle')}
              message={t('attendance.team.emptyMessage')}
            />
          }
        />
      </Card>
    </Page>
  );
}
