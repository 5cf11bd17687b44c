import {Button, Text} from '@mantine/core';
import {useTranslation} from 'react-i18next';
import {CopyField, Dialog, DialogActions, Notice} from '../../../components/index.js';

export function SecretDialog({secret}) {
  const {t} = useTranslation();
  // The secret is shown once, so a stray click must not close the dialog.
  return (
    <Dialog isOpen onClose={secret.dismiss} closeOnClickOutside={false} title={secret.title}>
      <Text c="dimmed">{secret.message}</Text>
      <CopyField label={secret.label} value={secret.value} />
      <Notice tone="warning" message={t('integrations.secretWarning')} />
      <DialogActions>
        <Button onClick={secret.dismiss}>{t('common.done')}</Button>
      </DialogActions>
    </Dialog>
  );
}
