import {useKioskPairingForm} from '@portico/client/kiosk';
import {useTranslation} from 'react-i18next';
import {useSearchParams} from 'react-router';
import {
  Form,
  FormError,
  Notice,
  SubmitButton,
  TextField,
  TextLink,
} from '../../../components/index.js';
import {AccountLayout} from '../../account/AccountLayout.jsx';
import {PinFields} from './PinFields.jsx';

export function KioskPairingPage() {
  const {t} = useTranslation();
  const [searchParams] = useSearchParams();
  const form = useKioskPairingForm();
  return (
    <AccountLayout
      title={t('kiosk.pairing.title')}
      message={t('kiosk.pairing.message')}
      footer={<TextLink to="/">{t('kiosk.pairing.signIn')}</TextLink>}
    >
      {searchParams.has('wasRevoked') && (
        <Notice
          tone="warning"
          title={t('kiosk.pairing.revokedTitle')}
          message={t('kiosk.pairing.revokedMessage')}
        />
      )}
      <Form form={form}>
        <TextField
          form={form}
          name="pairingCode"
          label={t('kiosk.pairing.code')}
          placeholder="ABCD-2345"
          autoCapitalize="characters"
          autoComplete="off"
          spellCheck={false}
        />
        <PinFields form={form} />
        <FormError form={form} />
        <SubmitButton form={form} size="lg" label={t('kiosk.pairing.submit')} />
      </Form>
    </AccountLayout>
  );
}
