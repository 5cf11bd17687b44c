import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {usePagedList} from '../api/index.js';
import {useConfirmation} from '../forms/index.js';
import {selectServerUrl} from '../session/index.js';
import {describeApiKey} from './describeApiKey.js';
import {integrationsApi} from './integrationsApi.js';

export function useApiKeys() {
  const {t} = useTranslation();
  const [revokeApiKey] = integrationsApi.useRevokeApiKeyMutation();
  return {
    apiUrl: `${useSelector(selectServerUrl)}/api/v1`,
    list: usePagedList(integrationsApi.endpoints.listApiKeys, undefined, {mapItem: describeApiKey}),
    revocation: useConfirmation({
      describe: ({name}) => ({
        title: t('integrations.apiKeys.revokeTitle', {name}),
        message: t('integrations.apiKeys.revokeMessage'),
        confirmLabel: t('integrations.apiKeys.revoke'),
      }),
      onConfirm: apiKey => revokeApiKey(apiKey.id).unwrap(),
      successMessage: t('integrations.apiKeys.revoked'),
    }),
  };
}
