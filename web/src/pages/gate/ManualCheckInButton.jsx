import {useDisclosure} from '@mantine/hooks';
import {useManualCheckIn} from '@portico/client/gate';
import {MAX_OVERRIDE_COMMENT_LENGTH} from '@portico/domain/gate';
import {useTranslation} from 'react-i18next';
import {ActionButton, FormDialog, Notice, TextAreaField} from '../../components/index.js';

/** Renders nothing unless an admin views an approved visit whose visitor is not blocked. */
export function ManualCheckInButton({visit}) {
  const {t} = useTranslation();
  const {isAvailable, form} = useManualCheckIn(visit);
  const [isOpen, {open, close}] = useDisclosure();
  if (!isAvailable) return null;

  return (
    <>
      <ActionButton
        variant="light"
        icon="account-key-outline"
        label={t('gate.manualCheckIn.label')}
        onClick={open}
      />
      <FormDialog
        isOpen={isOpen}
        onClose={close}
        title={t('gate.manualCheckIn.label')}
        form={form}
        submitLabel={t('gate.manualCheckIn.submit')}
      >
        <Notice tone="warning" message={t('gate.manualCheckIn.message')} />
        <TextAreaField
          form={form}
          name="comment"
          label={t('gate.manualCheckIn.reason')}
          maxLength={MAX_OVERRIDE_COMMENT_LENGTH}
          data-autofocus
        />
      </FormDialog>
    </>
  );
}
