import {useMeQuery} from '@portico/client/session';
import {useTranslation} from 'react-i18next';
import {ErrorState, FullScreenPage} from '../components/index.js';

export function UnreachablePage() {
  const {t} = useTranslation();
  const {error, refetch} = useMeQuery();
  return (
    <FullScreenPage title={t('common.appName')} isCentred>
      <ErrorState error={error} onRetry={refetch} />
    </FullScreenPage>
  );
}
