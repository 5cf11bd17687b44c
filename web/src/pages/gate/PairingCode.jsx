import {Text} from '@mantine/core';
import {usePairingCode} from '@portico/client/gate';
import {useTranslation} from 'react-i18next';
import {CopyField, Notice} from '../../components/index.js';

export function PairingCode({pairingCode, onRenew}) {
  const {t} = useTranslation();
  const {codeText, isExpired, expiryText} = usePairingCode(pairingCode);
  if (isExpired) {
    return (
      <Notice
        tone="warning"
        message={t('gate.kiosks.pairing.expired')}
        action={{label: t('gate.kiosks.newCode'), onClick: onRenew}}
      />
    );
  }
  return (
    <>
      <Text c="dimmed">{t('gate.kiosks.pairing.message')}</Text>
      <CopyField label={t('kiosk.pairing.code')} value={codeText} isLarge />
      <Text role="timer" variant="caption" c="dimmed">
        {expiryText}
      </Text>
    </>
  );
}
