import {useCreateOrganisationForm} from '@portico/client/organisation';
import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  Form,
  FormError,
  SubmitButton,
  TextField,
  TimeZoneField,
} from '../../../components/index.js';
import {AccountLayout} from '../AccountLayout.jsx';

export function CreateOrganisationPage() {
  const {t} = useTranslation();
  const form = useCreateOrganisationForm();
  return (
    <AccountLayout
      title={t('organisation.create.title')}
      message={t('organisation.create.message')}
    >
      <Form form={form} isGuarded>
        <TextField
          form={form}
          name="name"
          autoComplete="organization"
          autoFocus
          label={t('organisation.fields.name')}
        />
        <TextField
          form={form}
          name="adminName"
          autoComplete="name"
          label={t('organisation.fields.adminName')}
        />
        <TimeZoneField
          form={form}
          name="timeZone"
          label={t('organisation.fields.timeZone')}
          hint={t('organisation.fields.timeZoneHint')}
        />
        <FormError form={form} />
        <SubmitButton form={form} size="lg" mt="sm" label={t('organisation.create.submit')} />
        <ActionButton variant="subtle" label={t('common.back')} to="/" />
      </Form>
    </AccountLayout>
  );
}
