import {useApiKeyForm} from '@portico/client/integrations';
import {useTranslation} from 'react-i18next';
import {ChoiceField, TextField} from '../../components/index.js';
import {SecretFormScreen} from './SecretFormScreen.js';

export function ApiKeyFormScreen() {
  const {t} = useTranslation();
  const {form, scopeOptions, secret} = useApiKeyForm();

  return (
    <SecretFormScreen
      title={t('integrations.apiKeys.create')}
      description={t('integrations.apiKeys.description')}
      form={form}
      secret={secret}
    >
      <TextField
        form={form}
        name="name"
        label={t('integrations.apiKeys.name')}
        placeholder={t('integrations.apiKeys.namePlaceholder')}
      />
      <ChoiceField
        form={form}
        name="scopes"
        label={t('integrations.apiKeys.scopes')}
        options={scopeOptions}
        isMultiple
      />
    </SecretFormScreen>
  );
}
