import {Button} from '@mantine/core';
import {useDeletionRequests} from '@portico/client/privacy';
import {useTranslation} from 'react-i18next';
import {
  Avatar,
  Card,
  ConfirmDialog,
  DataTable,
  EmptyState,
  Notice,
  Page,
  PersonLabel,
  StatusChip,
} from '../../../components/index.js';
import {getPath} from '../../../routing/getPath.js';

function renderPerson({title, personName, personEmail}) {
  return <PersonLabel leading={<Avatar name={personName} />} name={title} subtitle={personEmail} />;
}

export function DeletionRequestsPage() {
  const {t} = useTranslation();
  const {list, explanation, hasOpenRequests, confirmation} = useDeletionRequests();
  const columns = [
    {key: 'person', header: t('privacy.requests.person'), render: renderPerson},
    {
      key: 'requested',
      header: t('privacy.requests.requested'),
      render: request => request.requestedText,
    },
    {key: 'status', header: t('common.status'), render: ({chip}) => <StatusChip {...chip} />},
    {
      key: 'actions',
      header: t('common.actions'),
      render: request =>
        request.isOpen && (
          <Button variant="light" color="danger" onClick={() => confirmation.open(request)}>
            {t('privacy.requests.deleteNow')}
          </Button>
        ),
    },
  ];

  return (
    <Page
      title={t('navigation.screens.DeletionRequests')}
      subtitle={t('privacy.requests.subtitle')}
    >
      {hasOpenRequests && (
        <Notice
          message={explanation}
          action={{label: t('navigation.screens.Exports'), to: getPath('Exports')}}
        />
      )}
      <Card>
        <DataTable
          label={t('navigation.screens.DeletionRequests')}
          list={list}
          columns={columns}
          emptyState={
            <EmptyState
              illustration="security"
              title={t('privacy.requests.emptyTitle')}
              message={t('privacy.requests.emptyMessage')}
            />
          }
        />
      </Card>
      <ConfirmDialog confirmation={confirmation} />
    </Page>
  );
}
