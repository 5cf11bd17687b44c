import {Button, Text} from '@mantine/core';
import {useTranslation} from 'react-i18next';
import {
  Card,
  DataTable,
  ListRow,
  Notice,
  RowList,
  StatCard,
  StatGrid,
  StatusChip,
} from '../../../components/index.js';
import {getPersonColumns} from '../employees/getPersonColumns.jsx';

export function ImportPreview({preview, onShowMoreFaults}) {
  const {t} = useTranslation();
  const columns = [
    ...getPersonColumns(t),
    {key: 'manager', header: t('employees.fields.manager'), render: row => row.managerEmail},
    {key: 'status', header: t('common.status'), render: row => <StatusChip {...row.chip} />},
  ];

  return (
    <>
      {preview.newCount === 0 && <Notice message={t('employeeImport.nobodyNew')} />}
      <StatGrid>
        {preview.stats.map(({key, ...stat}) => (
          <StatCard key={key} {...stat} />
        ))}
      </StatGrid>
      {preview.faults.length > 0 && (
        <Card title={t('employeeImport.faultsTitle')} description={t('employeeImport.faultsHint')}>
          <RowList>
            {preview.faults.map(({key, ...fault}) => (
              <ListRow key={key} icon="alert-circle-outline" tone="danger" {...fault} />
            ))}
          </RowList>
          {preview.hasMoreFaults && (
            <Button variant="light" mx="auto" onClick={onShowMoreFaults}>
              {t('common.loadMore')}
            </Button>
          )}
        </Card>
      )}
      {preview.rows.length > 0 && (
        <Card title={t('employeeImport.rowsTitle')}>
          <DataTable
            label={t('employeeImport.rowsTitle')}
            items={preview.rows}
            columns={columns}
            getKey={row => row.line}
          />
          {preview.moreRowsText && (
            <Text c="dimmed" ta="center">
              {preview.moreRowsText}
            </Text>
          )}
        </Card>
      )}
    </>
  );
}
