import {useErrorText} from '@portico/client/i18n';
import {useTranslation} from 'react-i18next';
import {EmptyState} from './EmptyState.jsx';

export function ErrorState({error, onRetry}) {
  const {t} = useTranslation();
  const getErrorText = useErrorText();
  const isOffline = error?.code === 'NO_CONNECTION';
  return (
    <div role="alert">
      <EmptyState
        illustration={isOffline ? 'offline' : 'error'}
        title={isOffline ? t('common.offline.title') : t('common.loadFailed')}
        message={isOffline ? t('common.offline.message') : getErrorText(error)}
        action={onRetry && {label: t('common.retry'), icon: 'refresh', onClick: () => onRetry()}}
      />
    </div>
  );
}
