import {useVisitorProfileForm} from '@portico/client/visits';
import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  Card,
  Form,
  FormError,
  Notice,
  Page,
  SubmitButton,
  TextField,
} from '../../components/index.js';
import {getPath} from '../../routing/getPath.js';
import {useOpenScreen} from '../../routing/useOpenScreen.js';
import {AccountLayout} from '../account/AccountLayout.jsx';
import {OnboardingProgress} from './OnboardingProgress.jsx';

export function VisitorProfileFormPage() {
  const {t} = useTranslation();
  const openScreen = useOpenScreen();
  const {form, isNew, title, submitLabel, warning} = useVisitorProfileForm();

  // A first profile changes the account's stage, which opens the next step.
  const profileForm = (
    <Form form={form} isGuarded onSuccess={isNew ? undefined : () => openScreen('VisitorProfile')}>
      <TextField
        form={form}
        name="name"
        autoComplete="name"
        label={t('visits.profile.name')}
        hint={t('visits.profile.nameHint')}
      />
      {warning && <Notice tone="warning" message={warning} />}
      <TextField
        form={form}
        name="phone"
        type="tel"
        autoComplete="tel"
        label={t('visits.profile.phone')}
      />
      <TextField
        form={form}
        name="company"
        autoComplete="organization"
        label={t('visits.profile.company')}
        hint={t('common.optional')}
      />
      <FormError form={form} />
      <SubmitButton form={form} size="lg" mt="sm" label={submitLabel} />
      {isNew && <ActionButton variant="subtle" label={t('common.back')} to="/" />}
    </Form>
  );

  if (isNew) {
    return (
      <AccountLayout
        title={title}
        message={t('visits.profile.message')}
        artwork={<OnboardingProgress step="profile" />}
      >
        {profileForm}
      </AccountLayout>
    );
  }
  return (
    <Page
      isNarrow
      title={title}
      subtitle={t('visits.profile.message')}
      backTo={getPath('VisitorProfile')}
    >
      <Card>{profileForm}</Card>
    </Page>
  );
}
