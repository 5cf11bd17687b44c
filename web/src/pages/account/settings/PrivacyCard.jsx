import {Loader} from '@mantine/core';
import {useAccountDeletion, usePersonalDataDownload} from '@portico/client/privacy';
import {useTranslation} from 'react-i18next';
import {Card, ConfirmDialog, ListRow, Notice, RowList} from '../../../components/index.js';
import {getPath} from '../../../routing/getPath.js';

export function PrivacyCard({hasFaceSettings = false}) {
  const {t} = useTranslation();
  const download = usePersonalDataDownload();
  const {pendingNotice, confirmation, cancellation} = useAccountDeletion();
  return (
    <Card title={t('settings.privacy')}>
      <RowList>
        {hasFaceSettings && (
          <ListRow
            icon="face-recognition"
            title={t('settings.faceConsent')}
            subtitle={t('settings.faceConsentHint')}
            to={getPath('FaceSettings')}
          />
        )}
        <ListRow
          icon="tray-arrow-down"
          tone="accent"
          title={t('privacy.download.action')}
          subtitle={t('privacy.download.hint')}
          trailing={download.isRunning && <Loader size={20} />}
          onClick={() => download.run()}
        />
        {!pendingNotice && (
          <ListRow
            icon="trash-can-outline"
            tone="danger"
            title={t('privacy.deletion.action')}
            subtitle={t('privacy.deletion.hint')}
            onClick={() => confirmation.open()}
          />
        )}
      </RowList>
      {pendingNotice && (
        <Notice
          {...pendingNotice}
          action={{
            label: t('privacy.deletion.cancel'),
            loading: cancellation.isRunning,
            onClick: () => cancellation.run(),
          }}
        />
      )}
      <ConfirmDialog confirmation={confirmation} />
    </Card>
  );
}
