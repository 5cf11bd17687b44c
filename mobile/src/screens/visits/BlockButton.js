import {useBlockForm, useUnblocking} from '@portico/client/visits';
import {MAX_BLOCK_REASON_LENGTH} from '@portico/domain/visits';
import {useTranslation} from 'react-i18next';
import {Button, ConfirmationSheet, ConfirmSheet, TextField} from '../../components/index.js';
import {useDisclosure} from '../../hooks/useDisclosure.js';

/** Blocks the visit's visitor, or unblocks one who is blocked. */
export function BlockButton({visit: {visitorId, visitorName, block}}) {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const form = useBlockForm(visitorId);
  const unblocking = useUnblocking();

  async function submitBlock() {
    if (!(await form.submit())) return;
    sheet.close();
    form.reset();
  }

  const buttonProps = block
    ? {
        label: t('visits.blocks.unblock'),
        icon: 'lock-open-variant-outline',
        onPress: () => unblocking.open({id: block.id, visitorName}),
      }
    : {label: t('visits.blocks.block'), icon: 'cancel', tone: 'danger', onPress: sheet.open};
  return (
    <>
      <Button variant="outlined" isCompact {...buttonProps} />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('visits.blocks.blockTitle', {name: visitorName})}
        message={t('visits.blocks.blockMessage')}
        confirmLabel={t('visits.blocks.block')}
        onConfirm={submitBlock}
        isLoading={form.isSubmitting}
        errorText={form.errorText}
      >
        <TextField
          form={form}
          name="reason"
          label={t('visits.blocks.reason')}
          hint={t('visits.blocks.reasonHint')}
          maxLength={MAX_BLOCK_REASON_LENGTH}
          multiline
        />
      </ConfirmSheet>
      <ConfirmationSheet confirmation={unblocking} />
    </>
  );
}
