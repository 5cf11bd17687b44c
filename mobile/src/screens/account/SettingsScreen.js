import {useAccountStage} from '@portico/client/session';
import {useAppearanceSettings, useSignOutConfirmation} from '@portico/client/settings';
import {useTranslation} from 'react-i18next';
import {getVersion} from 'react-native-device-info';
import {
  Button,
  Card,
  ChoiceChips,
  ConfirmationSheet,
  Screen,
  SectionHeader,
  StackHeader,
  Text,
} from '../../components/index.js';
import {AccountCard} from './AccountCard.js';
import {NotificationSettings} from './NotificationSettings.js';
import {PrivacySettings} from './PrivacySettings.js';

export function SettingsScreen() {
  const {t} = useTranslation();
  const {language, theme} = useAppearanceSettings();
  const signOutConfirmation = useSignOutConfirmation();
  const isOnboarded = ['employee', 'visitor'].includes(useAccountStage());

  return (
    <Screen header={<StackHeader title={t('navigation.screens.Settings')} />}>
      <AccountCard />
      <SectionHeader title={t('settings.appearance')} />
      <Card>
        <ChoiceChips {...language} />
        <ChoiceChips {...theme} />
      </Card>
      {isOnboarded && <NotificationSettings />}
      <SectionHeader title={t('settings.privacy')} />
      <PrivacySettings hasFaceSettings={isOnboarded} />
      <Button
        label={t('settings.signOut')}
        icon="logout"
        variant="outlined"
        onPress={signOutConfirmation.open}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {t('mobile.version', {version: getVersion()})}
      </Text>
      <ConfirmationSheet confirmation={signOutConfirmation} />
    </Screen>
  );
}
