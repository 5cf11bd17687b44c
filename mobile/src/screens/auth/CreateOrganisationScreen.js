import {useCreateOrganisationForm} from '@portico/client/organisation';
import {useTranslation} from 'react-i18next';
import {
  DiscardGuard,
  FormErrorSummary,
  PageIntro,
  Screen,
  StackHeader,
  SubmitButton,
  TextField,
  TimeZoneField,
} from '../../components/index.js';

export function CreateOrganisationScreen() {
  const {t} = useTranslation();
  const form = useCreateOrganisationForm();

  const footer = (
    <>
      <FormErrorSummary form={form} />
      <SubmitButton form={form} label={t('organisation.create.submit')} />
    </>
  );

  return (
    <Screen header={<StackHeader />} footer={footer}>
      <PageIntro
        title={t('organisation.create.title')}
        message={t('organisation.create.message')}
      />
      <TextField
        form={form}
        name="name"
        label={t('organisation.fields.name')}
        autoCapitalize="words"
      />
      <TextField
        form={form}
        name="adminName"
        label={t('organisation.fields.adminName')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <TimeZoneField
        form={form}
        name="timeZone"
        label={t('organisation.fields.timeZone')}
        hint={t('organisation.fields.timeZoneHint')}
      />
      <DiscardGuard form={form} />
    </Screen>
  );
}
