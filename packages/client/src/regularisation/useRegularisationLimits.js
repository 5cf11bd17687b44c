import {getRegularisationWindow, MAX_PENDING_REGULARISATIONS} from '@portico/domain/attendance';
import {useTranslation} from 'react-i18next';
import {getToday} from '../format/index.js';
import {regularisationApi} from './regularisationApi.js';

/** `limitMessage` is null while another request can be sent. */
export function useRegularisationLimits() {
  const {t} = useTranslation();
  const {data} = regularisationApi.useGetRegularisationSuggestionsQuery();
  const count = data?.pendingDates.length ?? 0;
  const max = MAX_PENDING_REGULARISATIONS;
  return {
    dateRange: getRegularisationWindow(data?.today ?? getToday()),
    pendingText: count > 0 ? t('regularisation.pendingCount', {count, max}) : null,
    limitMessage: count >= max ? t('errors.REGULARISATION_LIMIT_REACHED', {max}) : null,
  };
}
