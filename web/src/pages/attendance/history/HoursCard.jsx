import {Center} from '@mantine/core';
import {useTranslation} from 'react-i18next';
import {BarChart, Card, EmptyState, StatusChip} from '../../../components/index.js';

export function HoursCard({history}) {
  const {t} = useTranslation();

  if (history.rows.length === 0) {
    return (
      <Card title={t('attendance.month.hours')}>
        <Center flex={1}>
          <EmptyState
            isCompact
            illustration="calendar"
            title={t('attendance.month.emptyTitle')}
            message={t('attendance.month.emptyMessage')}
          />
        </Center>
      </Card>
    );
  }
  return (
    <Card
      title={t('attendance.month.hours')}
      description={history.averageText}
      action={<StatusChip tone="primary" label={history.workedText} />}
    >
      <BarChart {...history.chart} minHeight={120} />
    </Card>
  );
}
