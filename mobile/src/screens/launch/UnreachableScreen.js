import {useMeQuery, useSignOut} from '@portico/client/session';
import {useTranslation} from 'react-i18next';
import {Button, ErrorState, Screen} from '../../components/index.js';

export function UnreachableScreen() {
  const {t} = useTranslation();
  const {error, refetch} = useMeQuery();
  const signOut = useSignOut();
  return (
    <Screen footer={<Button label={t('settings.signOut')} variant="text" onPress={signOut} />}>
      <ErrorState error={error} onRetry={refetch} />
    </Screen>
  );
}
