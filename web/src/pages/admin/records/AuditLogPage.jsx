import {Button, Group, Text} from '@mantine/core';
import {useAuditLog} from '@portico/client/audit';
import {useTranslation} from 'react-i18next';
import {
  Avatar,
  Card,
  DataTable,
  DateField,
  EmptyState,
  IconDisc,
  Page,
  SearchField,
  Toolbar,
} from '../../../components/index.js';

function renderDescription({description, comment}) {
  return (
    <>
      <Text variant="label" fz="0.875rem">
        {description}
      </Text>
      {comment && (
        <Text component="q" variant="caption" c="dimmed">
          {comment}
        </Text>
      )}
    </>
  );
}

/** The subject of an invitation is an email address, which has no break opportunity. */
function renderSubject({subjectName}) {
  return subjectName && <span style={{overflowWrap: 'anywhere'}}>{subjectName}</span>;
}

function renderActor({actorName, actorIcon, actorText}) {
  return (
    <Group gap="sm" wrap="nowrap">
      {actorName ? (
        <Avatar name={actorName} size={28} />
      ) : (
        <IconDisc icon={actorIcon} tone="neutral" size={28} />
      )}
      {actorText}
    </Group>
  );
}

export function AuditLogPage() {
  const {t} = useTranslation();
  const {list, search, fromFilter, toFilter, isFiltered, clearFilters, emptyState} = useAuditLog();
  const columns = [
    {key: 'event', header: t('audit.columns.event'), render: renderDescription},
    {key: 'subject', header: t('audit.columns.subject'), width: '22%', render: renderSubject},
    {key: 'actor', header: t('audit.columns.actor'), width: '20%', render: renderActor},
    {key: 'time', header: t('audit.columns.time'), width: '10rem', render: event => event.timeText},
  ];

  return (
    <Page title={t('navigation.screens.AuditLog')} subtitle={t('audit.subtitle')}>
      <Card gap="lg">
        <Toolbar>
          <SearchField
            value={search.text}
            onChange={search.setText}
            placeholder={t('audit.searchPlaceholder')}
          />
          <DateField {...fromFilter} />
          <DateField {...toFilter} />
          {isFiltered && (
            <Button variant="subtle" onClick={clearFilters}>
              {t('audit.clearFilters')}
            </Button>
          )}
        </Toolbar>
        <DataTable
          label={t('navigation.screens.AuditLog')}
          list={list}
          columns={columns}
          emptyState={<EmptyState {...emptyState} />}
        />
      </Card>
    </Page>
  );
}
