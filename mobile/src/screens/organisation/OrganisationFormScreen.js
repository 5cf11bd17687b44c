import {useOrganisationForm} from '@portico/client/organisation';
import {useTranslation} from 'react-i18next';
import {FormScreen, TextField, TimeZoneField} from '../../components/index.js';

export function OrganisationFormScreen({route}) {
  const {t} = useTranslation();
  const form = useOrganisationForm(route.params.organisation);

  return (
    <FormScreen
      title={t('navigation.screens.Organisation')}
      form={form}
      submitLabel={t('common.save')}
    >
      <TextField
        form={form}
        name="name"
        label={t('organisation.fields.name')}
        autoCapitalize="words"
      />
      <TimeZoneField
        form={form}
        name="timeZone"
        label={t('organisation.fields.timeZone')}
        hint={t('organisation.fields.timeZoneHint')}
      />
      <TextField
        form={form}
        name="tempLimitC"
        label={t('organisation.fields.tempLimit')}
        hint={t('organisation.fields.tempLimitHint')}
        suffix="°C"
        keyboardType="decimal-pad"
      />
    </FormScreen>
  );
}
