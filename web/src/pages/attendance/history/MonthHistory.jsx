import {useTranslation} from 'react-i18next';
import {Card, CardPair, StatCard, StatGrid} from '../../../components/index.js';
import {getPath} from '../../../routing/getPath.js';
import {DayTable} from './DayTable.jsx';
import {HoursCard} from './HoursCard.jsx';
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
        <HoursCard history={history} />
        <Card title={t('attendance.month.calendar')}>
          <MonthCalendar cells={history.cells} getDayPath={getDayPath} />
        </Card>
      </CardPair>
      {history.rows.length > 0 && (
        <Card title={t('attendance.month.days')}>
          <DayTable days={history.rows} getDayPath={getDayPath} />
        </Card>
      )}
    </>
  );
}
