import {dateField} from '@portico/domain/validation';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usePagedList} from '../api/index.js';
import {formatDateTime} from '../format/index.js';
import {useSearch} from '../forms/index.js';
import {auditApi} from './auditApi.js';

const ACTOR_ICONS = {person: 'account-outline', api_key: 'key-outline', system: 'cog-outline'};

// While its year is being typed, a date input reports dates such as 0002-03-01.
const getCompleteDate = date => (dateField().isValidSync(date) ? date : '');

export function useAuditLog() {
  const {t} = useTranslation();
  const search = useSearch();
  const [from, setFrom] = useState('');
  const [to, setTo] = useState('');
  const params = {search: search.term, from: getCompleteDate(from), to: getCompleteDate(to)};
  const isFiltered = Object.values(params).some(Boolean);
  const isReversed = Boolean(params.from && params.to) && to < from;

  const list = usePagedList(auditApi.endpoints.listAuditEvents, params, {
    keepPreviousItems: true,
    mapItem: event => ({
      ...event,
      actorText: event.actorName ?? t(`audit.actors.${event.actorKind}`),
      actorIcon: ACTOR_ICONS[event.actorKind],
      timeText: formatDateTime(event.at),
    }),
  });

  return {
    list,
    search,
    fromFilter: {label: t('common.from'), value: from, onChange: setFrom},
    toFilter: {
      label: t('common.to'),
      value: to,
      onChange: setTo,
      error: isReversed ? t('validation.dateOrder') : undefined,
    },
    isFiltered,
    clearFilters() {
      search.setText('');
      setFrom('');
      setTo('');
    },
    emptyState: isFiltered
      ? {illustration: 'search', title: t('common.noResults'), message: t('audit.noResultsMessage')}
      : {illustration: 'documents', title: t('audit.emptyTitle'), message: t('audit.emptyMessage')},
  };
}
