import {guardPinSchema} from '@portico/domain/gate';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useForm} from '../forms/index.js';
import {createGuardPin} from './guardPin.js';
import {updateKioskSession} from './updateKioskSession.js';

export function usePinChangeForm(onChanged) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  return useForm({
    schema: guardPinSchema,
    initialValues: {pin: '', pinConfirmation: ''},
    successMessage: t('kiosk.pin.wasChanged'),
    async onSubmit({pin}) {
      await dispatch(updateKioskSession({guardPin: createGuardPin(pin)}));
      onChanged();
    },
  });
}
