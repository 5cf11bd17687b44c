import {useTranslation} from 'react-i18next';
import {useConfirmation} from '../forms/index.js';
import {useSignOut} from '../session/index.js';

export function useSignOutConfirmation({onSignedOut} = {}) {
  const {t} = useTranslation();
  const signOut = useSignOut();
  return useConfirmation({
    describe: () => ({
      title: t('settings.signOutTitle'),
      message: t('settings.signOutMessage'),
      confirmLabel: t('settings.signOut'),
    }),
    onConfirm() {
      signOut();
      onSignedOut?.();
    },
    isDestructive: false,
  });
}
