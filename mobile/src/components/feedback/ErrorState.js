import {isConnectionError} from '@portico/client/api';
import {useErrorText} from '@portico/client/i18n';
import {useTranslation} from 'react-i18next';
import {useAnnouncement} from '../../hooks/useAnnouncement.js';
import {EmptyState} from './EmptyState.js';

export function ErrorState({error, onRetry, isCompact}) {
  const {t} = useTranslation();
  const getErrorText = useErrorText();
  const errorText = getErrorText(error);
  useAnnouncement(errorText);

  const content = isConnectionError(error)
    ? {illustration: 'offline', title: errorText, message: t('common.offline.message')}
    : {illustration: 'error', title: t('common.loadFailed'), message: errorText};
  const action = onRetry && {label: t('common.retry'), icon: 'refresh', onPress: onRetry};
  return <EmptyState {...content} action={action} isCompact={isCompact} />;
}
