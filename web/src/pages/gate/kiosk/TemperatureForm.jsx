import {useTemperatureForm} from '@portico/client/kiosk';
import {useTranslation} from 'react-i18next';
import {Form, SubmitButton, TextField} from '../../../components/index.js';

export function TemperatureForm({kiosk: {flow}}) {
  const {t} = useTranslation();
  const form = useTemperatureForm(flow.submitTypedTemperature);
  return (
    <Form form={form}>
      <TextField
        form={form}
        name="tempC"
        label={t('kiosk.temperature.field')}
        hint={t('kiosk.temperature.fieldHint')}
        suffix="°C"
        inputMode="decimal"
        autoComplete="off"
        autoFocus
      />
      <SubmitButton form={form} size="lg" label={t('kiosk.temperature.submit')} />
    </Form>
  );
}
