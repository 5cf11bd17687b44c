import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, MonthSwitcher, Notice, Row, StatusChip} from '../../components/index.js';
import {useStyles} from '../../theme/index.js';
import {CalendarDaySheet} from './CalendarDaySheet.js';
import {MonthGrid} from './MonthGrid.js';

export function LeaveCalendar({calendar}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {month, setMonth, days, selectedDay, selectDay, errorText, legend} = calendar;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <MonthSwitcher month={month} onChange={setMonth} />
      </View>
      {errorText && (
        <Notice
          tone="warning"
          message={errorText}
          action={{label: t('common.retry'), onPress: calendar.refetch}}
        />
      )}
      <MonthGrid days={days} onDayPress={selectDay} />
      <Row gap="sm" isWrapping style={styles.legend}>
        {legend.map(chip => (
          <StatusChip key={chip.tone} {...chip} />
        ))}
      </Row>
      {selectedDay && <CalendarDaySheet day={selectedDay} onClose={() => selectDay(null)} />}
    </Card>
  );
}

const createStyles = ({spacing}) => ({
  // The narrow padding keeps each day 44 points wide on a 360-point screen.
  card: {gap: spacing.xs, padding: spacing.sm},
  header: {paddingLeft: spacing.sm},
  legend: {padding: spacing.sm, paddingTop: spacing.xs},
});
