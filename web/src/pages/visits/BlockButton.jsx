import {Text} from '@mantine/core';
import {useDisclosure} from '@mantine/hooks';
import {useBlockForm, useUnblocking} from '@portico/client/visits';
import {MAX_BLOCK_REASON_LENGTH} from '@portico/domain/visits';
import {useTranslation} from 'react-i18next';
import {ActionButton, ConfirmDialog, FormDialog, TextAreaField} from '../../components/index.js';

/** Blocks the visit's visitor, or unblocks one who is blocked. */
export function BlockButton({visit: {visitorId, visitorName, block}}) {
  const {t} = useTranslation();
  const [isOpen, dialog] = useDisclosure();
  const form = useBlockForm(visitorId);
  const unblocking = useUnblocking();
  const buttonProps = block
    ? {
        label: t('visits.blocks.unblock'),
        icon: 'lock-open-variant-outline',
        onClick: () => unblocking.open({id: block.id, visitorName}),
      }
    : {label: t('visits.blocks.block'), icon: 'cancel', color: 'danger', onClick: dialog.open};

  return (
    <>
      <ActionButton variant="subtle" {...buttonProps} />
      <FormDialog
        isOpen={isOpen}
        onClose={dialog.close}
        title={t('visits.blocks.blockTitle', {name: visitorName})}
        form={form}
        submitLabel={t('visits.blocks.block')}
        submitTone="danger"
      >
        <Text c="dimmed">{t('visits.blocks.blockMessage')}</Text>
        <TextAreaField
          form={form}
          name="reason"
          data-autofocus
          label={t('visits.blocks.reason')}
          hint={t('visits.blocks.reasonHint')}
          maxLength={MAX_BLOCK_REASON_LENGTH}
        />
      </FormDialog>
      <ConfirmDialog confirmation={unblocking} />
    </>
  );
}
