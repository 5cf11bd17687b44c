import {useTranslation} from 'react-i18next';
import {EmptyState} from './EmptyState.js';

export function NoResults({isCompact}) {
  const {t} = useTranslation();
  return (
    <EmptyState
      illustration="search"
      title={t('common.noResults')}
      message={t('common.noResultsMessage')}
      isCompact={isCompact}
    />
  );
}
