import {useLoadError} from '@portico/client/api';
import {useTranslation} from 'react-i18next';
import {useAnnouncement} from '../../hooks/useAnnouncement.js';
import {EmptyState} from './EmptyState.js';

export function ErrorState({error, onRetry, isCompact}) {
  const {t} = useTranslation();
  const {errorText, content, canRetry} = useLoadError(error);
  useAnnouncement(errorText);

  const action = canRetry && {label: t('common.retry'), icon: 'refresh', onPress: onRetry};
  return <EmptyState {...content} action={action} isCompact={isCompact} />;
}
