import {useAttendanceDay} from '@portico/client/attendance';
import {useTranslation} from 'react-i18next';
import {
  Card,
  Divider,
  IconButton,
  ListCard,
  ListRow,
  Notice,
  QueryView,
  Screen,
  SectionHeader,
  StackHeader,
} from '../../components/index.js';
import {CardHeading} from './CardHeading.js';
import {DayActions} from './DayActions.js';
import {DaySkeleton} from './DaySkeleton.js';
import {PunchList} from './PunchList.js';
import {ShiftFigures} from './ShiftFigures.js';

export function AttendanceDayScreen({navigation, route: {params}}) {
  const {t} = useTranslation();
  const {title, month, query, day} = useAttendanceDay(params);
  const isOthers = day && !day.isOwn;

  const monthButton = (
    <IconButton
      icon="calendar-month-outline"
      accessibilityLabel={t('attendance.day.viewMonth')}
      onPress={() =>
        navigation.navigate('EmployeeAttendance', {personId: params.personId, month}, {pop: true})
      }
    />
  );
  const header = (
    <StackHeader
      title={isOthers ? day.person.name : t('navigation.screens.Attendance')}
      trailing={isOthers && monthButton}
    />
  );

  return (
    <Screen header={header} footer={day && <DayActions day={day} />} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<DaySkeleton />}>
        {() => (
          <>
            <Card>
              <CardHeading title={title} subtitle={day.caption} chip={day.chip} />
              <Divider />
              <ShiftFigures figures={day.figures} />
            </Card>
            {day.notice && <Notice {...day.notice} />}
            <PunchList punches={day.punches} />
            {day.corrections.length > 0 && (
              <>
                <SectionHeader title={t('attendance.day.corrections')} />
                <ListCard>
                  {day.corrections.map(({id, ...row}) => (
                    <ListRow key={id} {...row} />
                  ))}
                </ListCard>
              </>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
