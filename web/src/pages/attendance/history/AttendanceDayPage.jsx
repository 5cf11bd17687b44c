import {useAttendanceDay} from '@portico/client/attendance';
import {useIsAdmin} from '@portico/client/session';
import {useTranslation} from 'react-i18next';
import {
  Card,
  ListRow,
  Notice,
  Page,
  QueryView,
  RowList,
  SplitLayout,
  StatusChip,
} from '../../../components/index.js';
import {getPath} from '../../../routing/getPath.js';
import {useScreenParams} from '../../../routing/useScreenParams.js';
import {PunchesCard} from '../PunchesCard.jsx';
import {ShiftFigures} from '../ShiftFigures.jsx';
import {DayActions} from './DayActions.jsx';
import {MonthCalendarCard} from './MonthCalendarCard.jsx';

export function AttendanceDayPage() {
  const {t} = useTranslation();
  const listScreen = useIsAdmin() ? 'AttendanceSheet' : 'TeamAttendance';
  const [params] = useScreenParams();
  const {date, month, title, query, day} = useAttendanceDay(params);
  const backTo = params.personId ? getPath(listScreen, {date}) : getPath('Attendance', {month});

  return (
    <Page title={title} backTo={backTo} actions={day && <DayActions day={day} month={month} />}>
      <QueryView query={query}>
        {() => (
          <SplitLayout aside={<MonthCalendarCard month={month} personId={params.personId} />}>
            <Card
              title={day.person.name}
              description={day.caption}
              action={<StatusChip {...day.chip} />}
            >
              <ShiftFigures figures={day.figures} />
            </Card>
            {day.notice && <Notice {...day.notice} />}
            <PunchesCard punches={day.punches} />
            {day.corrections.length > 0 && (
              <Card title={t('attendance.day.corrections')}>
                <RowList>
                  {day.corrections.map(({id, ...row}) => (
                    <ListRow key={id} {...row} />
                  ))}
                </RowList>
              </Card>
            )}
          </SplitLayout>
        )}
      </QueryView>
    </Page>
  );
}
