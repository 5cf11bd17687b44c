import {usePinChangeForm} from '@portico/client/kiosk';
import {useTranslation} from 'react-i18next';
import {FormError, SubmitButton} from '../../../components/index.js';
import {PinFields} from './PinFields.js';

export function PinChangeForm({kiosk: {guardPanel}}) {
  const {t} = useTranslation();
  const form = usePinChangeForm(guardPanel.close);
  return (
    <>
      <PinFields form={form} />
      <FormError form={form} />
      <SubmitButton form={form} label={t('common.save')} />
    </>
  );
}
