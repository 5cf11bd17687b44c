import {useAccountDeletion, usePersonalDataDownload} from '@portico/client/privacy';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {ConfirmationSheet, ListCard, ListRow, Notice} from '../../components/index.js';
import {useTheme} from '../../theme/index.js';

export function PrivacySettings({hasFaceSettings = false}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const navigation = useNavigation();
  const download = usePersonalDataDownload();
  const {pendingNotice, confirmation, cancellation} = useAccountDeletion();

  return (
    <>
      <ListCard>
        {hasFaceSettings && (
          <ListRow
            icon="face-recognition"
            tone="accent"
            title={t('settings.faceConsent')}
            subtitle={t('settings.faceConsentHint')}
            onPress={() => navigation.navigate('FaceSettings')}
          />
        )}
        <ListRow
          icon="tray-arrow-down"
          title={t('privacy.download.action')}
          subtitle={t('privacy.download.hint')}
          trailing={download.isRunning && <ActivityIndicator color={colors.primary} />}
          onPress={download.run}
        />
        {!pendingNotice && (
          <ListRow
            icon="delete-outline"
            tone="danger"
            title={t('privacy.deletion.action')}
            subtitle={t('privacy.deletion.hint')}
            onPress={confirmation.open}
          />
        )}
      </ListCard>
      {pendingNotice && (
        <Notice
          {...pendingNotice}
          action={{
            label: t('privacy.deletion.cancel'),
            isLoading: cancellation.isRunning,
            onPress: cancellation.run,
          }}
        />
      )}
      <ConfirmationSheet confirmation={confirmation} />
    </>
  );
}
