import {useOrganisationForm} from '@portico/client/organisation';
import {useTranslation} from 'react-i18next';
import {
  Card,
  FieldRow,
  Form,
  FormError,
  SubmitButton,
  TextField,
  TimeZoneField,
} from '../../../components/index.js';

export function OrganisationFormCard({organisation}) {
  const {t} = useTranslation();
  const form = useOrganisationForm(organisation);
  return (
    <Card title={t('organisation.details')}>
      <Form form={form} isGuarded>
        <TextField form={form} name="name" label={t('organisation.fields.name')} />
        <FieldRow>
          <TimeZoneField
            form={form}
            name="timeZone"
            label={t('organisation.fields.timeZone')}
            hint={t('organisation.fields.timeZoneHint')}
          />
          <TextField
            form={form}
            name="tempLimitC"
            inputMode="decimal"
            suffix="°C"
            label={t('organisation.fields.tempLimit')}
            hint={t('organisation.fields.tempLimitHint')}
          />
        </FieldRow>
        <FormError form={form} />
        <SubmitButton form={form} ml="auto" label={t('common.save')} />
      </Form>
    </Card>
  );
}
