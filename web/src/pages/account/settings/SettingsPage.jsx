import {useAccountSummary} from '@portico/client/account';
import {useAppearanceSettings, useSignOutConfirmation} from '@portico/client/settings';
import {useTranslation} from 'react-i18next';
import {useNavigate} from 'react-router';
import {
  ActionButton,
  Card,
  ChoiceField,
  ConfirmDialog,
  Page,
  ProfileCard,
  SplitLayout,
} from '../../../components/index.js';
import {NotificationSettingsCard} from './NotificationSettingsCard.jsx';
import {PrivacyCard} from './PrivacyCard.jsx';

export function SettingsPage() {
  const {t} = useTranslation();
  const navigate = useNavigate();
  const summary = useAccountSummary();
  const {language, theme} = useAppearanceSettings();
  // The next person to sign in starts at Home, not at this page.
  const signOut = useSignOutConfirmation({onSignedOut: () => navigate('/')});
  const aside = (
    <>
      <PrivacyCard hasFaceSettings />
      <ActionButton
        variant="default"
        icon="logout"
        label={t('settings.signOut')}
        onClick={() => signOut.open()}
      />
    </>
  );

  return (
    <Page title={t('navigation.screens.Settings')}>
      <ProfileCard {...summary} />
      <SplitLayout aside={aside}>
        <Card title={t('settings.appearance')}>
          <ChoiceField {...language} />
          <ChoiceField {...theme} />
        </Card>
        <NotificationSettingsCard />
      </SplitLayout>
      <ConfirmDialog confirmation={signOut} />
    </Page>
  );
}
