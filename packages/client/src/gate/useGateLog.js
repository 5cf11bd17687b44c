import {
  DENIAL_REASONS,
  GATE_RESULTS,
  MANUAL_TEMPERATURE_REASON,
  OVERRIDE_REASON,
} from '@portico/domain/gate';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usePagedList} from '../api/index.js';
import {describeGateEvent} from './describeGateEvent.js';
import {gateApi} from './gateApi.js';

const NO_FILTERS = {result: '', siteId: null, reason: '', date: ''};
const REASONS_BY_RESULT = {
  allowed: [MANUAL_TEMPERATURE_REASON, OVERRIDE_REASON],
  denied: DENIAL_REASONS,
};

export function useGateLog() {
  const {t} = useTranslation();
  const [filters, setFilters] = useState(NO_FILTERS);
  const list = usePagedList(gateApi.endpoints.listGateEvents, filters, {
    mapItem: describeGateEvent,
  });
  const changeFilters = changes => setFilters({...filters, ...changes});
  const bindFilter = name => ({
    value: filters[name],
    onChange: value => changeFilters({[name]: value}),
  });
  const reasons = REASONS_BY_RESULT[filters.result] ?? Object.values(REASONS_BY_RESULT).flat();
  const isFiltered = Object.values(filters).some(Boolean);

  return {
    list,
    isFiltered,
    /** The number of active filters other than the result. */
    detailFilterCount: [filters.siteId, filters.reason, filters.date].filter(Boolean).length,
    siteFilter: bindFilter('siteId'),
    dateFilter: bindFilter('date'),
    reasonFilter: {
      ...bindFilter('reason'),
      options: [
        {value: '', label: t('gate.log.anyReason')},
        ...reasons.map(value => ({value, label: t(`gate.reasons.${value}`)})),
      ],
    },
    resultFilter: {
      value: filters.result,
      onChange: result => changeFilters({result, reason: ''}),
      options: [
        {value: '', label: t('common.all')},
        ...GATE_RESULTS.map(value => ({value, label: t(`gate.results.${value}`)})),
      ],
    },
    clearFilters: () => setFilters(NO_FILTERS),
    emptyState: isFiltered
      ? {
          illustration: 'search',
          title: t('gate.log.noMatchTitle'),
          message: t('gate.log.noMatchMessage'),
        }
      : {
          illustration: 'kiosk',
          title: t('gate.log.emptyTitle'),
          message: t('gate.log.emptyMessage'),
        },
  };
}
