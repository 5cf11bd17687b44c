import {useApiKeys} from '@portico/client/integrations';
import {useTranslation} from 'react-i18next';
import {
  Card,
  ChipList,
  ConfirmationSheet,
  CopyField,
  DetailRow,
  Divider,
  EmptyState,
  IconButton,
  ListRow,
  PagedList,
} from '../../components/index.js';

export function ApiKeyList() {
  const {t} = useTranslation();
  const {apiUrl, list, revocation} = useApiKeys();

  function renderApiKey(apiKey) {
    const revokeButton = (
      <IconButton
        icon="delete-outline"
        color="danger"
        accessibilityLabel={`${t('integrations.apiKeys.revoke')}: ${apiKey.name}`}
        onPress={() => revocation.open(apiKey)}
      />
    );
    return (
      <Card>
        <ListRow
          isPadded={false}
          icon="key-outline"
          tone="accent"
          title={apiKey.name}
          subtitle={apiKey.maskedToken}
          trailing={revokeButton}
        />
        <ChipList chips={apiKey.scopeChips} />
        <Divider />
        <DetailRow label={t('integrations.apiKeys.created')} value={apiKey.createdText} />
        <DetailRow label={t('integrations.apiKeys.lastUsed')} value={apiKey.lastUsedText} />
      </Card>
    );
  }

  return (
    <>
      <PagedList
        list={list}
        isGrouped={false}
        header={
          list.items.length > 0 && (
            <CopyField label={t('integrations.apiKeys.apiUrl')} value={apiUrl} />
          )
        }
        renderItem={renderApiKey}
        emptyState={
          <EmptyState
            illustration="integrations"
            title={t('integrations.apiKeys.emptyTitle')}
            message={t('integrations.apiKeys.emptyMessage')}
          />
        }
      />
      <ConfirmationSheet confirmation={revocation} />
    </>
  );
}
