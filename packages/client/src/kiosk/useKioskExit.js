import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useConfirmation} from '../forms/index.js';
import {endSession} from '../session/index.js';
import {kioskApi} from './kioskApi.js';

export function useKioskExit() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const [unpairKiosk] = kioskApi.useUnpairKioskMutation();
  return useConfirmation({
    describe: () => ({
      title: t('kiosk.exit.title'),
      message: t('kiosk.exit.message'),
      confirmLabel: t('kiosk.exit.confirm'),
    }),
    async onConfirm() {
      // Not unwrapped: the device forgets its token even without a connection.
      await unpairKiosk();
      dispatch(endSession());
    },
  });
}
