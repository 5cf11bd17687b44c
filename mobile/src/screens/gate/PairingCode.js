import {usePairingCode} from '@portico/client/gate';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card, Notice, Text} from '../../components/index.js';

export function PairingCode({pairingCode, onRenew}) {
  const {t} = useTranslation();
  const {codeText, isExpired, expiryText} = usePairingCode(pairingCode);
  if (isExpired) {
    return (
      <Notice
        tone="warning"
        message={t('gate.kiosks.pairing.expired')}
        action={{label: t('gate.kiosks.newCode'), onPress: onRenew}}
      />
    );
  }
  return (
    <>
      <Text color="textSecondary">{t('gate.kiosks.pairing.message')}</Text>
      <Card>
        <Text variant="display" align="center" selectable style={styles.code}>
          {codeText}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {expiryText}
        </Text>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  code: {letterSpacing: 3},
});
