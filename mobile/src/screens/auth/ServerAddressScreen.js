import {useServerAddressForm} from '@portico/client/auth';
import {useTranslation} from 'react-i18next';
import {
  FormError,
  PageIntro,
  Screen,
  StackHeader,
  SubmitButton,
  TextField,
} from '../../components/index.js';

export function ServerAddressScreen({navigation, route}) {
  const {t} = useTranslation();
  const form = useServerAddressForm();
  const nextScreen = route.params?.nextScreen;

  function leaveScreen() {
    if (nextScreen) navigation.replace(nextScreen);
    else navigation.goBack();
  }

  return (
    <Screen
      header={<StackHeader />}
      footer={<SubmitButton form={form} label={t('common.continue')} onSubmitted={leaveScreen} />}
    >
      <PageIntro title={t('mobile.server.title')} message={t('mobile.server.message')} />
      <TextField
        form={form}
        name="serverUrl"
        label={t('auth.server.title')}
        hint={t('auth.server.hint')}
        placeholder={t('auth.server.placeholder')}
        icon="server-outline"
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
      <FormError form={form} />
    </Screen>
  );
}
