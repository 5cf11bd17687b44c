import {useEmailForm} from '@portico/client/auth';
import {useIsSessionExpired} from '@portico/client/session';
import {useTranslation} from 'react-i18next';
import {
  Form,
  FormError,
  Notice,
  SubmitButton,
  TextField,
  TextLink,
} from '../../../components/index.js';
import {getPath} from '../../../routing/getPath.js';
import {AccountLayout} from '../AccountLayout.jsx';

export function EmailStep({initialEmail, onCodeSent}) {
  const {t} = useTranslation();
  const isSessionExpired = useIsSessionExpired();
  const form = useEmailForm({initialEmail, onCodeSent});
  return (
    <AccountLayout
      showsWelcome
      title={t('auth.email.title')}
      message={t('auth.email.message')}
      footer={<TextLink to={getPath('KioskPairing')}>{t('auth.welcome.pairKiosk')}</TextLink>}
    >
      {isSessionExpired && <Notice tone="warning" message={t('auth.sessionExpired')} />}
      <Form form={form}>
        <TextField
          form={form}
          name="email"
          type="email"
          autoComplete="email"
          autoFocus
          label={t('auth.email.label')}
          placeholder={t('auth.email.placeholder')}
        />
        <FormError form={form} />
        <SubmitButton form={form} size="lg" label={t('auth.email.submit')} />
      </Form>
    </AccountLayout>
  );
}
