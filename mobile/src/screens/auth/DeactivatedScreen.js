import {useMeQuery, usePerson, useSignOut} from '@portico/client/session';
import {useTranslation} from 'react-i18next';
import {Button, PageIntro, Screen} from '../../components/index.js';
import {PrivacySettings} from '../account/PrivacySettings.js';
import {OnboardingHeader} from './OnboardingHeader.js';

export function DeactivatedScreen() {
  const {t} = useTranslation();
  const {organisation} = usePerson();
  const {refetch} = useMeQuery();
  const signOut = useSignOut();

  return (
    <Screen
      header={<OnboardingHeader />}
      footer={<Button label={t('settings.signOut')} variant="outlined" onPress={signOut} />}
      onRefresh={refetch}
      isCentred
    >
      <PageIntro
        illustration="organisation"
        title={t('account.deactivated.title')}
        message={t('account.deactivated.message', {organisationName: organisation?.name})}
      />
      <PrivacySettings />
    </Screen>
  );
}
