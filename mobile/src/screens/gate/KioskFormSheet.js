import {useKioskForm} from '@portico/client/gate';
import {useTranslation} from 'react-i18next';
import {
  BottomSheet,
  ChoiceField,
  FormError,
  SiteField,
  SubmitButton,
  TextField,
} from '../../components/index.js';

export function KioskFormSheet({kioskAdmin}) {
  const {t} = useTranslation();
  const {form, isNew, title, submitLabel, cameraOptions} = useKioskForm(kioskAdmin);
  return (
    <BottomSheet
      isOpen
      onClose={kioskAdmin.closeEditor}
      title={title}
      footer={<SubmitButton form={form} label={submitLabel} />}
    >
      <TextField
        form={form}
        name="name"
        label={t('common.name')}
        hint={t('gate.kiosks.nameHint')}
      />
      {isNew && <SiteField form={form} name="siteId" label={t('common.site')} />}
      <ChoiceField
        form={form}
        name="cameraType"
        label={t('gate.kiosks.camera')}
        hint={t('gate.kiosks.cameraHint')}
        options={cameraOptions}
      />
      <FormError form={form} />
    </BottomSheet>
  );
}
