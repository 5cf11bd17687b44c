import {useLoadError} from '@portico/client/api';
import {useTranslation} from 'react-i18next';
import {EmptyState} from './EmptyState.jsx';

export function ErrorState({error, onRetry}) {
  const {t} = useTranslation();
  const {content, canRetry} = useLoadError(error);
  const action = canRetry && {label: t('common.retry'), icon: 'refresh', onClick: () => onRetry()};
  return (
    <div role="alert">
      <EmptyState {...content} action={action} />
    </div>
  );
}
