import {useWebhookList} from '@portico/client/integrations';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ChipList, EmptyState, ListRow, PagedList} from '../../components/index.js';

export function WebhookList() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const list = useWebhookList();

  return (
    <PagedList
      list={list}
      renderItem={({id, url, eventsText, chip}) => (
        <ListRow
          icon="webhook"
          title={url.replace('https://', '')}
          subtitle={eventsText}
          onPress={() => navigation.navigate('WebhookDetail', {id})}
        >
          <ChipList chips={[chip]} />
        </ListRow>
      )}
      emptyState={
        <EmptyState
          illustration="integrations"
          title={t('integrations.webhooks.emptyTitle')}
          message={t('integrations.webhooks.emptyMessage')}
        />
      }
    />
  );
}
