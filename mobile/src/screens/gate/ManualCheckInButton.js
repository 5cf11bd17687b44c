import {useManualCheckIn} from '@portico/client/gate';
import {MAX_OVERRIDE_COMMENT_LENGTH} from '@portico/domain/gate';
import {useTranslation} from 'react-i18next';
import {
  BottomSheet,
  Button,
  FormError,
  Notice,
  SubmitButton,
  TextField,
} from '../../components/index.js';
import {useDisclosure} from '../../hooks/useDisclosure.js';

/** Renders nothing unless an admin views an approved visit whose visitor is not blocked. */
export function ManualCheckInButton({visit}) {
  const {t} = useTranslation();
  const {isAvailable, form} = useManualCheckIn(visit);
  const sheet = useDisclosure();
  if (!isAvailable) return null;

  return (
    <>
      <Button
        variant="tonal"
        icon="account-key-outline"
        label={t('gate.manualCheckIn.label')}
        onPress={sheet.open}
      />
      <BottomSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('gate.manualCheckIn.label')}
        footer={
          <SubmitButton
            form={form}
            label={t('gate.manualCheckIn.submit')}
            onSubmitted={sheet.close}
          />
        }
      >
        <Notice tone="warning" message={t('gate.manualCheckIn.message')} />
        <TextField
          form={form}
          name="comment"
          label={t('gate.manualCheckIn.reason')}
          maxLength={MAX_OVERRIDE_COMMENT_LENGTH}
          multiline
        />
        <FormError form={form} />
      </BottomSheet>
    </>
  );
}
