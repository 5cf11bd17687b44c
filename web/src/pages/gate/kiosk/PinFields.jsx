import {GUARD_PIN_LENGTH} from '@portico/domain/gate';
import {useTranslation} from 'react-i18next';
import {TextField} from '../../../components/index.js';

// Masked by style, not by type: a shared browser would offer to save a password.
const INPUT_PROPS = {
  inputMode: 'numeric',
  autoComplete: 'off',
  maxLength: GUARD_PIN_LENGTH,
  styles: {input: {WebkitTextSecurity: 'disc'}},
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
