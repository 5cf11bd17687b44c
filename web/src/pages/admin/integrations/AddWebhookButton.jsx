import {useDisclosure} from '@mantine/hooks';
import {useWebhookForm} from '@portico/client/integrations';
import {useTranslation} from 'react-i18next';
import {ActionButton, ChoiceField, FormDialog, TextField} from '../../../components/index.js';
import {SecretDialog} from './SecretDialog.jsx';

export function AddWebhookButton() {
  const {t} = useTranslation();
  const [isOpen, dialog] = useDisclosure();
  const {form, eventOptions, secret} = useWebhookForm();
  const label = t('integrations.webhooks.create');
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
          name="url"
          type="url"
          data-autofocus
          label={t('integrations.webhooks.url')}
          placeholder={t('integrations.webhooks.urlPlaceholder')}
        />
        <ChoiceField
          form={form}
          name="eventTypes"
          isMultiple
          options={eventOptions}
          label={t('integrations.webhooks.events')}
        />
      </FormDialog>
      {secret && !isOpen && <SecretDialog secret={secret} />}
    </>
  );
}
