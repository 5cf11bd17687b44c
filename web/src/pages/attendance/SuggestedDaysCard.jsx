import {Button} from '@mantine/core';
import {useTranslation} from 'react-i18next';
import {Card, ListRow, RowList} from '../../components/index.js';
import {RegulariseButton} from './RegulariseButton.jsx';

export function SuggestedDaysCard({suggestions: {days, expandLabel, expand}, onRegularise}) {
  const {t} = useTranslation();
  return (
    <Card title={t('attendance.month.toRegularise')}>
      <RowList>
        {days.map(day => (
          <ListRow
            key={day.date}
            icon={day.chip.icon}
            tone={day.chip.tone}
            title={day.title}
            subtitle={day.subtitle}
            trailing={<RegulariseButton day={day} onRegularise={onRegularise} />}
          />
        ))}
        {days.length === 0 && (
          <ListRow
            icon="check-all"
            tone="success"
            title={t('regularisation.nothingToFix')}
            subtitle={t('regularisation.nothingToFixMessage')}
          />
        )}
      </RowList>
      {expandLabel && (
        <Button variant="subtle" size="sm" onClick={expand}>
          {expandLabel}
        </Button>
      )}
    </Card>
  );
}
