import {useTranslation} from 'react-i18next';
import {useConfirmation} from './useConfirmation.js';

/** The question asked before typed text is thrown away. */
export function useDiscardConfirmation(onDiscard) {
  const {t} = useTranslation();
  return useConfirmation({
    describe: () => ({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
    }),
    onConfirm: onDiscard,
  });
}
