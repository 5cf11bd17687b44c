import {useEmailForm} from '@portico/client/auth';
import {selectServerUrl} from '@portico/client/session';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {
  FormError,
  ListRow,
  PageIntro,
  Screen,
  StackHeader,
  SubmitButton,
  TextField,
} from '../../components/index.js';

export function EmailScreen({navigation}) {
  const {t} = useTranslation();
  const serverUrl = useSelector(selectServerUrl);
  const form = useEmailForm({onCodeSent: email => navigation.navigate('Code', {email})});

  return (
    <Screen
      header={<StackHeader />}
      footer={<SubmitButton form={form} label={t('auth.email.submit')} />}
    >
      <PageIntro title={t('auth.email.title')} message={t('auth.email.message')} />
      <TextField
        form={form}
        name="email"
        label={t('auth.email.label')}
        placeholder={t('auth.email.placeholder')}
        icon="email-outline"
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
      <FormError form={form} />
      <ListRow
        icon="server-outline"
        tone="neutral"
        title={t('auth.server.title')}
        subtitle={serverUrl}
        onPress={() => navigation.navigate('ServerAddress')}
      />
    </Screen>
  );
}
