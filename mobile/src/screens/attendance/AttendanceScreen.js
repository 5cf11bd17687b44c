import {useAttendanceMonth} from '@portico/client/attendance';
import {getCurrentMonth} from '@portico/client/format';
import {usePerson} from '@portico/client/session';
import {useTranslation} from 'react-i18next';
import {
  Card,
  IconButton,
  MonthSwitcher,
  QueryView,
  Row,
  Screen,
  StackHeader,
  StatusChip,
  TabHeader,
} from '../../components/index.js';
import {MonthCalendar} from './MonthCalendar.js';
import {MonthCalendarSkeleton} from './MonthCalendarSkeleton.js';
import {MonthDetails} from './MonthDetails.js';

/** The Attendance tab, or with `personId` someone else's month on the stack. */
export function AttendanceScreen({navigation, route: {params = {}}}) {
  const {t} = useTranslation();
  const {hasReports} = usePerson();
  const {month, query, person, history} = useAttendanceMonth(params);
  const {personId} = params;
  const title = t('navigation.screens.Attendance');
  const openDay = date => navigation.push('AttendanceDay', {date, personId});

  const renderShortcut = (screen, icon) => (
    <IconButton
      icon={icon}
      accessibilityLabel={t(`navigation.screens.${screen}`)}
      onPress={() => navigation.navigate(screen)}
    />
  );
  const shortcuts = (
    <>
      {hasReports && renderShortcut('TeamAttendance', 'account-multiple-outline')}
      {renderShortcut('Regularisations', 'clock-edit-outline')}
    </>
  );
  const header = personId ? (
    <StackHeader title={title} subtitle={person?.name} />
  ) : (
    <TabHeader title={title} trailing={shortcuts} />
  );

  return (
    <Screen header={header} onRefresh={query.refetch}>
      <Card>
        <MonthSwitcher
          month={month}
          maxMonth={getCurrentMonth()}
          onChange={nextMonth => navigation.setParams({month: nextMonth})}
        />
        <QueryView query={query} skeleton={<MonthCalendarSkeleton />}>
          {() => (
            <>
              <MonthCalendar cells={history.cells} onSelect={openDay} />
              <Row gap="sm" isWrapping>
                {history.legend.map(chip => (
                  <StatusChip key={chip.label} {...chip} />
                ))}
              </Row>
            </>
          )}
        </QueryView>
      </Card>
      {history && <MonthDetails history={history} onSelectDay={openDay} />}
    </Screen>
  );
}
