import {useDisclosure} from '@mantine/hooks';
import {useApiKeyForm} from '@portico/client/integrations';
import {useTranslation} from 'react-i18next';
import {ActionButton, ChoiceField, FormDialog, TextField} from '../../../components/index.js';
import {SecretDialog} from './SecretDialog.jsx';

export function CreateApiKeyButton() {
  const {t} = useTranslation();
  const [isOpen, dialog] = useDisclosure();
  const {form, scopeOptions, secret} = useApiKeyForm();
  const label = t('integrations.apiKeys.create');
  return (
    <>
      <ActionButton variant="light" icon="plus" label={label} onClick={dialog.open} />
      <FormDialog
        isOpen={isOpen}
        onClose={dialog.close}
        title={label}
        form={form}
        submitLabel={label}
      >
        <TextField
          form={form}
          name="name"
          data-autofocus
          autoComplete="off"
          label={t('integrations.apiKeys.name')}
          placeholder={t('integrations.apiKeys.namePlaceholder')}
        />
        <ChoiceField
          form={form}
          name="scopes"
          isMultiple
          options={scopeOptions}
          label={t('integrations.apiKeys.scopes')}
        />
      </FormDialog>
      {secret && !isOpen && <SecretDialog secret={secret} />}
    </>
  );
}
