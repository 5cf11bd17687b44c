import {PAIRING_CODE_LENGTH, PAIRING_CODE_TTL_MINUTES} from '@portico/domain/gate';
import {useTranslation} from 'react-i18next';
import {formatCountdown} from '../format/index.js';
import {useCountdown} from '../timers/index.js';

const GROUP_LENGTH = PAIRING_CODE_LENGTH / 2;

/** A code that was just issued. The countdown starts on mount, so key the component by the code. */
export function usePairingCode(pairingCode) {
  const {t} = useTranslation();
  const {remainingSeconds} = useCountdown(60 * PAIRING_CODE_TTL_MINUTES);
  return {
    codeText: `${pairingCode.slice(0, GROUP_LENGTH)}-${pairingCode.slice(GROUP_LENGTH)}`,
    isExpired: remainingSeconds === 0,
    expiryText: t('gate.kiosks.pairing.expiresIn', {
      time: formatCountdown(1000 * remainingSeconds),
    }),
  };
}
