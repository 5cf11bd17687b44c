import {useTranslation} from 'react-i18next';
import {useConfirmation} from '../forms/index.js';
import {visitsApi} from './visitsApi.js';

/** A confirmation that opens with the block's `id` and the `visitorName`. */
export function useUnblocking() {
  const {t} = useTranslation();
  const [unblockVisitor] = visitsApi.useUnblockVisitorMutation();
  return useConfirmation({
    describe: ({visitorName: name}) => ({
      title: t('visits.blocks.unblockTitle', {name}),
      message: t('visits.blocks.unblockMessage'),
      confirmLabel: t('visits.blocks.unblock'),
    }),
    onConfirm: ({id}) => unblockVisitor(id).unwrap(),
    successMessage: t('visits.blocks.unblocked'),
    isDestructive: false,
  });
}
