import {Text} from '@mantine/core';
import {useSignOut} from '@portico/client/session';
import {useTranslation} from 'react-i18next';
import {TextLink} from '../../components/index.js';

export function SignedInFooter({email}) {
  const {t} = useTranslation();
  const signOut = useSignOut();
  return (
    <>
      <Text variant="caption" c="dimmed" miw={0}>
        {t('account.signedInAs', {email})}
      </Text>
      <TextLink onClick={signOut}>{t('settings.signOut')}</TextLink>
    </>
  );
}
