import {useTranslation} from 'react-i18next';
import {BarChart, Card, StatCard, StatGrid, StatusChip} from '../../../components/index.js';
import {CardPair} from '../../../components/layout/CardPair.jsx';
import {getPath} from '../../../routing/getPath.js';
import {DayTable} from './DayTable.jsx';
import {MonthCalendar} from './MonthCalendar.jsx';

export function MonthHistory({history, personId}) {
  const {t} = useTranslation();
  const getDayPath = date => getPath('AttendanceDay', {date, personId});

  return (
    <>
      <StatGrid>
        {history.counts.map(({status, icon, tone, label, value}) => (
          <StatCard key={status} icon={icon} tone={tone} label={label} value={value} />
        ))}
      </StatGrid>
      <CardPair>
        <Card
          title={t('attendance.month.hours')}
          description={history.averageText}
          action={<StatusChip tone="primary" label={history.workedText} />}
        >
          <BarChart {...history.chart} height={200} />
        </Card>
        <Card title={t('attendance.month.calendar')}>
          <MonthCalendar cells={history.cells} getDayPath={getDayPath} />
        </Card>
      </CardPair>
      <Card title={t('attendance.month.days')}>
        <DayTable days={history.rows} getDayPath={getDayPath} />
      </Card>
    </>
  );
}
