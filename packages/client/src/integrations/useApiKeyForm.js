import {API_KEY_SCOPES, apiKeySchema} from '@portico/domain/integrations';
import {useTranslation} from 'react-i18next';
import {useForm} from '../forms/index.js';
import {getScopeLabel} from './describeApiKey.js';
import {integrationsApi} from './integrationsApi.js';

/** After a submit, `secret` holds the key, which the server never returns again. */
export function useApiKeyForm() {
  const {t} = useTranslation();
  const [createApiKey, creation] = integrationsApi.useCreateApiKeyMutation();
  return {
    form: useForm({
      schema: apiKeySchema,
      initialValues: {name: '', scopes: []},
      onSubmit: values => createApiKey(values).unwrap(),
    }),
    scopeOptions: API_KEY_SCOPES.map(value => ({value, label: getScopeLabel(value)})),
    secret: creation.data && {
      title: t('integrations.apiKeys.secretTitle'),
      message: t('integrations.apiKeys.secretMessage'),
      label: t('integrations.apiKeys.secretLabel'),
      value: creation.data.token,
      dismiss: creation.reset,
    },
  };
}
