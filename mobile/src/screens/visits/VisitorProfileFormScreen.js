import {useVisitorProfileForm} from '@portico/client/visits';
import {useTranslation} from 'react-i18next';
import {FormScreen, Notice, Text, TextField} from '../../components/index.js';
import {OnboardingProgress} from './OnboardingProgress.js';

export function VisitorProfileFormScreen() {
  const {t} = useTranslation();
  const {form, isNew, title, submitLabel, warning} = useVisitorProfileForm();

  return (
    <FormScreen title={title} form={form} submitLabel={submitLabel}>
      {isNew && <OnboardingProgress step="profile" />}
      <Text color="textSecondary">{t('visits.profile.message')}</Text>
      <TextField
        form={form}
        name="name"
        label={t('visits.profile.name')}
        hint={t('visits.profile.nameHint')}
        autoCapitalize="words"
        autoComplete="name"
      />
      {warning && <Notice tone="warning" message={warning} />}
      <TextField
        form={form}
        name="phone"
        label={t('visits.profile.phone')}
        keyboardType="phone-pad"
        autoComplete="tel"
      />
      <TextField
        form={form}
        name="company"
        label={t('visits.profile.company')}
        hint={t('common.optional')}
        autoCapitalize="words"
      />
    </FormScreen>
  );
}
