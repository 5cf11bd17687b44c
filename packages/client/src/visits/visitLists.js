import {VISIT_PERIODS} from '@portico/domain/visits';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usePagedList} from '../api/index.js';
import {useSearch} from '../forms/index.js';
import {usePerson} from '../session/index.js';
import {describeHostedVisit, describeOwnListItem} from './describeVisit.js';
import {visitsApi} from './visitsApi.js';

const HOME_VISITOR_COUNT = 5;
const EMPTY_ILLUSTRATIONS = {upcoming: 'visits', present: 'site', past: 'calendar'};
const {listHostedVisits, listOrganisationVisits, listOwnVisits} = visitsApi.endpoints;

function usePeriodTabs(periods, emptyTextsKey) {
  const {t} = useTranslation();
  const [period, setPeriod] = useState('upcoming');
  return {
    period,
    tabs: {
      options: periods.map(value => ({value, label: t(`visits.periods.${value}`)})),
      value: period,
      onChange: setPeriod,
    },
    emptyState: {
      illustration: EMPTY_ILLUSTRATIONS[period],
      title: t(`${emptyTextsKey}.${period}.title`),
      message: t(`${emptyTextsKey}.${period}.message`),
    },
  };
}

export function useOwnVisits() {
  const {t} = useTranslation();
  const {hasBookedVisit} = usePerson();
  const {period, tabs, emptyState} = usePeriodTabs(['upcoming', 'past'], 'visits.empty');
  const list = usePagedList(listOwnVisits, {period}, {mapItem: describeOwnListItem});
  const isUpcoming = period === 'upcoming';
  const title = isUpcoming && hasBookedVisit ? t('visits.noUpcomingVisits') : emptyState.title;
  return {tabs, list, isUpcoming, emptyState: {...emptyState, title}};
}

export function useHostedVisits() {
  const {period, tabs, emptyState} = usePeriodTabs(VISIT_PERIODS, 'visits.hosted.empty');
  const list = usePagedList(listHostedVisits, {period}, {mapItem: describeHostedVisit});
  return {tabs, list, emptyState};
}

export function useUpcomingVisitors() {
  const params = {period: 'upcoming', limit: HOME_VISITOR_COUNT};
  return usePagedList(listHostedVisits, params, {mapItem: describeHostedVisit});
}

export function useOrganisationVisits() {
  const {period, tabs, emptyState} = usePeriodTabs(VISIT_PERIODS, 'visits.hosted.empty');
  const search = useSearch();
  const [siteId, setSiteId] = useState(null);
  const isSearching = search.term !== '';
  const list = usePagedList(
    listOrganisationVisits,
    {period, siteId, search: search.term},
    {mapItem: describeHostedVisit, keepPreviousItems: isSearching},
  );
  return {
    tabs,
    list,
    emptyState,
    search,
    isSearching,
    siteFilter: {value: siteId, onChange: setSiteId},
  };
}
