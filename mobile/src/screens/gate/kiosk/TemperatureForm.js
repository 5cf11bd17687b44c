import {useTemperatureForm} from '@portico/client/kiosk';
import {useTranslation} from 'react-i18next';
import {SubmitButton, TextField} from '../../../components/index.js';

export function TemperatureForm({kiosk: {flow}}) {
  const {t} = useTranslation();
  const form = useTemperatureForm(flow.submitTypedTemperature);
  return (
    <>
      <TextField
        form={form}
        name="tempC"
        label={t('kiosk.temperature.field')}
        hint={t('kiosk.temperature.fieldHint')}
        suffix="°C"
        keyboardType="decimal-pad"
        autoFocus
      />
      <SubmitButton form={form} label={t('kiosk.temperature.submit')} />
    </>
  );
}
