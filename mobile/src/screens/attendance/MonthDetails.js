import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {BarChart} from '../../components/charts/BarChart.js';
import {Card, EmptyState, ListCard, ListRow, SectionHeader, Text} from '../../components/index.js';
import {CardHeading} from './CardHeading.js';
import {FaultyDayRow} from './FaultyDayRow.js';

const MAX_FAULTY_ROW_COUNT = 3;

/** What follows the calendar: the days to regularise, the hours and the list of days. */
export function MonthDetails({history, onSelectDay}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {rows} = history;
  if (rows.length === 0) {
    return (
      <EmptyState
        isCompact
        illustration="calendar"
        title={t('attendance.month.emptyTitle')}
        message={t('attendance.month.emptyMessage')}
      />
    );
  }

  const faultyDays = rows.filter(day => day.needsRegularising).slice(0, MAX_FAULTY_ROW_COUNT);
  const seeAllAction = {
    label: t('common.seeAll'),
    onPress: () => navigation.navigate('Regularisations'),
  };
  return (
    <>
      {faultyDays.length > 0 && (
        <>
          <SectionHeader title={t('attendance.month.toRegularise')} action={seeAllAction} />
          <ListCard>
            {faultyDays.map(day => (
              <FaultyDayRow key={day.date} day={day} />
            ))}
          </ListCard>
        </>
      )}
      {history.hasHours && (
        <Card>
          <CardHeading
            title={t('attendance.month.hours')}
            subtitle={history.averageText}
            chip={{label: history.workedText, tone: 'primary'}}
          />
          <BarChart {...history.chart} />
        </Card>
      )}
      <SectionHeader title={t('attendance.month.days')} />
      <ListCard>
        {rows.map(day => (
          <ListRow
            key={day.date}
            icon={day.chip.icon}
            tone={day.chip.tone}
            title={day.title}
            subtitle={day.subtitle}
            chip={day.isComplete ? undefined : {label: day.chip.label, tone: day.chip.tone}}
            trailing={day.isComplete && <Text variant="label">{day.shift.worked}</Text>}
            onPress={() => onSelectDay(day.date)}
          />
        ))}
      </ListCard>
    </>
  );
}
