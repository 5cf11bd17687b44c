import {useKioskPairingForm} from '@portico/client/kiosk';
import {useTranslation} from 'react-i18next';
import {
  FormErrorSummary,
  Notice,
  PageIntro,
  Screen,
  StackHeader,
  SubmitButton,
  TextField,
} from '../../../components/index.js';
import {PinFields} from './PinFields.js';

export function KioskPairingScreen({route}) {
  const {t} = useTranslation();
  const form = useKioskPairingForm();
  const footer = (
    <>
      <FormErrorSummary form={form} />
      <SubmitButton form={form} label={t('kiosk.pairing.submit')} />
    </>
  );

  return (
    <Screen header={<StackHeader />} footer={footer}>
      <PageIntro title={t('kiosk.pairing.title')} message={t('kiosk.pairing.message')} />
      {route.params?.wasRevoked && (
        <Notice
          tone="warning"
          title={t('kiosk.pairing.revokedTitle')}
          message={t('kiosk.pairing.revokedMessage')}
        />
      )}
      <TextField
        form={form}
        name="pairingCode"
        label={t('kiosk.pairing.code')}
        placeholder="ABCD-2345"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <PinFields form={form} />
    </Screen>
  );
}
