import {useTranslation} from 'react-i18next';
import {BottomSheet, Button, ResultView} from '../../components/index.js';
import {PairingCode} from './PairingCode.js';

export function PairingSheet({kioskAdmin: {pairing, hasPaired, codeRenewal, closePairing}}) {
  const {t} = useTranslation();
  const {name, pairingCode} = pairing;
  return (
    <BottomSheet
      isOpen
      onClose={closePairing}
      title={t('gate.kiosks.pairing.title', {name})}
      footer={<Button label={t('common.done')} onPress={closePairing} />}
    >
      {hasPaired ? (
        <ResultView
          status="success"
          title={t('gate.kiosks.pairing.pairedTitle')}
          message={t('gate.kiosks.pairing.pairedMessage', {name})}
        />
      ) : (
        <PairingCode
          key={pairingCode}
          pairingCode={pairingCode}
          onRenew={() => codeRenewal.run(pairing)}
        />
      )}
    </BottomSheet>
  );
}
