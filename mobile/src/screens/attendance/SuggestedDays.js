import {useTranslation} from 'react-i18next';
import {Button, ListCard, ListRow, SectionHeader} from '../../components/index.js';
import {FaultyDayRow} from './FaultyDayRow.js';

export function SuggestedDays({suggestions: {days, expandLabel, expand}}) {
  const {t} = useTranslation();
  if (days.length === 0) {
    return (
      <ListCard>
        <ListRow
          icon="check-all"
          tone="success"
          title={t('regularisation.nothingToFix')}
          subtitle={t('regularisation.nothingToFixMessage')}
        />
      </ListCard>
    );
  }
  return (
    <>
      <SectionHeader title={t('attendance.month.toRegularise')} />
      <ListCard>
        {days.map(day => (
          <FaultyDayRow key={day.date} day={day} />
        ))}
        {expandLabel && <Button label={expandLabel} variant="text" isCompact onPress={expand} />}
      </ListCard>
    </>
  );
}
