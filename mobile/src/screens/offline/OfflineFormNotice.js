import {useIsOffline} from '@portico/client/network';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/index.js';

export function OfflineFormNotice() {
  const {t} = useTranslation();
  return useIsOffline() ? (
    <Notice icon="cloud-upload-outline" message={t('offline.formNotice')} />
  ) : null;
}
