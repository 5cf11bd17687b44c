import {GUARD_PIN_LENGTH} from '@portico/domain/gate';
import {useTranslation} from 'react-i18next';
import {TextField} from '../../../components/index.js';

const INPUT_PROPS = {
  keyboardType: 'number-pad',
  secureTextEntry: true,
  autoComplete: 'off',
  maxLength: GUARD_PIN_LENGTH,
};

export function PinFields({form}) {
  const {t} = useTranslation();
  return (
    <>
      <TextField
        form={form}
        name="pin"
        label={t('kiosk.pin.field')}
        hint={t('kiosk.pin.fieldHint')}
        {...INPUT_PROPS}
      />
      <TextField
        form={form}
        name="pinConfirmation"
        label={t('kiosk.pin.confirmation')}
        {...INPUT_PROPS}
      />
    </>
  );
}
