import {useKioskForm} from '@portico/client/gate';
import {useTranslation} from 'react-i18next';
import {ChoiceField, FormDialog, SiteField, TextField} from '../../components/index.js';

export function KioskFormDialog({kioskAdmin}) {
  const {t} = useTranslation();
  const {form, isNew, title, submitLabel, cameraOptions} = useKioskForm(kioskAdmin);
  return (
    <FormDialog
      isOpen
      onClose={kioskAdmin.closeEditor}
      title={title}
      form={form}
      submitLabel={submitLabel}
    >
      <TextField
        form={form}
        name="name"
        label={t('common.name')}
        hint={t('gate.kiosks.nameHint')}
        data-autofocus
      />
      {isNew && <SiteField form={form} name="siteId" label={t('common.site')} />}
      <ChoiceField
        form={form}
        name="cameraType"
        label={t('gate.kiosks.camera')}
        hint={t('gate.kiosks.cameraHint')}
        options={cameraOptions}
      />
    </FormDialog>
  );
}
