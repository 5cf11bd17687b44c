import {usePinChangeForm} from '@portico/client/kiosk';
import {useTranslation} from 'react-i18next';
import {Form, FormError, SubmitButton} from '../../../components/index.js';
import {PinFields} from './PinFields.jsx';

export function PinChangeForm({kiosk: {guardPanel}}) {
  const {t} = useTranslation();
  const form = usePinChangeForm(guardPanel.close);
  return (
    <Form form={form}>
      <PinFields form={form} />
      <FormError form={form} />
      <SubmitButton form={form} size="lg" label={t('common.save')} />
    </Form>
  );
}
