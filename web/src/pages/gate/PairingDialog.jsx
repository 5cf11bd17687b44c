import {useTranslation} from 'react-i18next';
import {ActionButton, Dialog, DialogActions, ResultView} from '../../components/index.js';
import {PairingCode} from './PairingCode.jsx';

export function PairingDialog({kioskAdmin: {pairing, hasPaired, codeRenewal, closePairing}}) {
  const {t} = useTranslation();
  const {name, pairingCode} = pairing;
  return (
    <Dialog isOpen onClose={closePairing} title={t('gate.kiosks.pairing.title', {name})}>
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
      <DialogActions>
        <ActionButton label={t('common.done')} onClick={closePairing} />
      </DialogActions>
    </Dialog>
  );
}
