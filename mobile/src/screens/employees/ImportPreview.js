import {useTranslation} from 'react-i18next';
import {
  Avatar,
  Button,
  ListCard,
  ListRow,
  Notice,
  SectionHeader,
  Text,
} from '../../components/index.js';

export function ImportPreview({preview, onShowMoreFaults}) {
  const {t} = useTranslation();

  return (
    <>
      <ListCard>
        {preview.stats.map(({key, icon, tone, label, value}) => (
          <ListRow
            key={key}
            accessible
            icon={icon}
            tone={tone}
            title={label}
            trailing={<Text variant="title">{value}</Text>}
          />
        ))}
      </ListCard>
      {preview.newCount === 0 && <Notice message={t('employeeImport.nobodyNew')} />}
      {preview.faults.length > 0 && (
        <>
          <Notice
            tone="warning"
            title={t('employeeImport.faultsTitle')}
            message={t('employeeImport.faultsHint')}
          />
          <ListCard>
            {preview.faults.map(({key, title, subtitle}) => (
              <ListRow key={key} accessible title={title} subtitle={subtitle} />
            ))}
          </ListCard>
          {preview.hasMoreFaults && (
            <Button label={t('common.loadMore')} variant="text" onPress={onShowMoreFaults} />
          )}
        </>
      )}
      {preview.rows.length > 0 && (
        <>
          <SectionHeader title={t('employeeImport.rowsTitle')} />
          <ListCard>
            {preview.rows.map(({line, name, email, chip}) => (
              <ListRow
                key={line}
                leading={<Avatar name={name} />}
                title={name}
                subtitle={email}
                chip={chip}
              />
            ))}
          </ListCard>
        </>
      )}
      {preview.moreRowsText && (
        <Text color="textSecondary" align="center">
          {preview.moreRowsText}
        </Text>
      )}
    </>
  );
}
