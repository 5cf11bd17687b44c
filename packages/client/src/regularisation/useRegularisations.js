import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usePagedList} from '../api/index.js';
import {describeAttendanceDay} from '../attendance/index.js';
import {describeRegularisation} from './describeRegularisation.js';
import {regularisationApi} from './regularisationApi.js';
import {useRegularisationLimits} from './useRegularisationLimits.js';

const COLLAPSED_SUGGESTION_COUNT = 3;

/** The person's requests, and the days that need one. `suggestions` is undefined while loading. */
export function useRegularisations() {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const {pendingText, limitMessage} = useRegularisationLimits();
  const query = regularisationApi.useGetRegularisationSuggestionsQuery();
  const list = usePagedList(regularisationApi.endpoints.listRegularisations, undefined, {
    mapItem: describeRegularisation,
  });
  const days = query.data?.days.map(describeAttendanceDay);
  const isCollapsed = !isExpanded && days?.length > COLLAPSED_SUGGESTION_COUNT;

  return {
    list: {...list, refetch: () => Promise.all([list.refetch(), query.refetch()])},
    suggestions: days && {
      days: isCollapsed ? days.slice(0, COLLAPSED_SUGGESTION_COUNT) : days,
      expandLabel: isCollapsed ? t('regularisation.showAllDays', {count: days.length}) : null,
      expand: () => setIsExpanded(true),
    },
    pendingText,
    limitMessage,
  };
}
