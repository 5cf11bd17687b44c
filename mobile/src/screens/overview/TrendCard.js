import {useTranslation} from 'react-i18next';
import {BarChart} from '../../components/charts/BarChart.js';
import {Card, EmptyState, Row, StatusChip, Text} from '../../components/index.js';

export function TrendCard({chart, hasTrend}) {
  const {t} = useTranslation();
  return (
    <Card>
      <Text role="heading" variant="heading">
        {chart.label}
      </Text>
      {hasTrend ? (
        <>
          <BarChart {...chart} />
          <Row gap="sm">
            {chart.series.map(({key, ...chip}) => (
              <StatusChip key={key} {...chip} />
            ))}
          </Row>
        </>
      ) : (
        <EmptyState
          isCompact
          illustration="clock"
          title={t('overview.noTrend')}
          message={t('overview.noTrendMessage')}
        />
      )}
    </Card>
  );
}
