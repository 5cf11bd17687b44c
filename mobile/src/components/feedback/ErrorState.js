import {isConnectionError} from '@portico/client/api';
import {useErrorText} from '@portico/client/i18n';
import {useTranslation} from 'react-i18next';
import {useAnnouncement} from '../../hooks/useAnnouncement.js';
import {EmptyState} from './EmptyState.js';

/** A retry would get the same reply. The code UNKNOWN means that a proxy replied, not the API. */
function isPermanentError(error) {
  return [403, 404].includes(error?.status) && error.code !== 'UNKNOWN';
}

export function ErrorState({error, onRetry, isCompact}) {
  const {t} = useTranslation();
  const getErrorText = useErrorText();
  const errorText = getErrorText(error);
  useAnnouncement(errorText);

  const content = isConnectionError(error)
    ? {illustration: 'offline', title: errorText, message: t('common.offline.message')}
    : {illustration: 'error', title: t('common.loadFailed'), message: errorText};
  const canRetry = onRetry && !isPermanentError(error);
  const action = canRetry && {label: t('common.retry'), icon: 'refresh', onPress: onRetry};
  return <EmptyState {...content} action={action} isCompact={isCompact} />;
}
