import {ORGANISATION_CODE_LENGTH} from '@portico/domain/organisations';
import {useTranslation} from 'react-i18next';
import {CodeBoxes, PageIntro, Screen, SubmitButton} from '../../components/index.js';
import {OnboardingProgress} from './OnboardingProgress.js';

export function OrganisationCodeForm({header, lookup: {form, errorText}}) {
  const {t} = useTranslation();

  return (
    <Screen header={header} footer={<SubmitButton form={form} label={t('common.continue')} />}>
      <OnboardingProgress step="booking" />
      <PageIntro title={t('visits.booking.codeTitle')} message={t('visits.booking.codeMessage')} />
      <CodeBoxes
        accessibilityLabel={t('visits.booking.code')}
        length={ORGANISATION_CODE_LENGTH}
        value={form.values.code}
        error={errorText}
        onChangeText={code => form.setValue('code', code)}
        onSubmitEditing={form.submit}
        keyboardType="default"
        autoCapitalize="characters"
        autoComplete="off"
        autoFocus={!form.values.code}
      />
    </Screen>
  );
}
