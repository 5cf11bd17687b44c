import {useApiKeys} from '@portico/client/integrations';
import {useTranslation} from 'react-i18next';
import {
  Card,
  ChipList,
  ConfirmDialog,
  CopyField,
  DataTable,
  EmptyState,
  IconButton,
  IconDisc,
  PersonLabel,
} from '../../../components/index.js';
import {CreateApiKeyButton} from './CreateApiKeyButton.jsx';

function renderKeyLabel({name, maskedToken}) {
  return (
    <PersonLabel leading={<IconDisc icon="key-outline" />} name={name} subtitle={maskedToken} />
  );
}

export function ApiKeysCard() {
  const {t} = useTranslation();
  const {apiUrl, list, revocation} = useApiKeys();
  const columns = [
    {key: 'name', header: t('common.name'), render: renderKeyLabel},
    {
      key: 'scopes',
      header: t('integrations.apiKeys.scopes'),
      width: '40%',
      render: ({scopeChips}) => <ChipList chips={scopeChips} />,
    },
    {
      key: 'created',
      header: t('integrations.apiKeys.created'),
      render: ({createdText}) => createdText,
    },
    {
      key: 'lastUsed',
      header: t('integrations.apiKeys.lastUsed'),
      render: ({lastUsedText}) => lastUsedText,
    },
    {
      key: 'actions',
      header: t('common.actions'),
      render: apiKey => (
        <IconButton
          icon="trash-can-outline"
          color="danger"
          label={t('integrations.apiKeys.revoke')}
          onClick={() => revocation.open(apiKey)}
        />
      ),
    },
  ];

  return (
    <Card
      title={t('integrations.apiKeys.title')}
      description={t('integrations.apiKeys.description')}
      action={<CreateApiKeyButton />}
    >
      <DataTable
        label={t('integrations.apiKeys.title')}
        list={list}
        columns={columns}
        emptyState={
          <EmptyState
            isCompact
            illustration="security"
            title={t('integrations.apiKeys.emptyTitle')}
            message={t('integrations.apiKeys.emptyMessage')}
          />
        }
      />
      {list.items.length > 0 && (
        <CopyField label={t('integrations.apiKeys.apiUrl')} value={apiUrl} />
      )}
      <ConfirmDialog confirmation={revocation} />
    </Card>
  );
}
