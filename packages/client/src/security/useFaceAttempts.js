import {FLAGGED_OUTCOMES} from '@portico/domain/face';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usePagedList} from '../api/index.js';
import {summariseAttempt} from './describeAttempt.js';
import {securityApi} from './securityApi.js';
import {describeEmptyTab} from './securityTabs.js';

export function useFaceAttempts() {
  const {t} = useTranslation();
  const [outcome, setOutcome] = useState('all');
  const params = outcome === 'all' ? {} : {outcome};
  const outcomeOptions = FLAGGED_OUTCOMES.map(value => ({
    value,
    label: t(`security.outcomes.${value}`),
  }));
  return {
    list: usePagedList(securityApi.endpoints.listFaceAttempts, params, {
      mapItem: attempt => summariseAttempt(t, attempt),
    }),
    filter: {
      options: [{value: 'all', label: t('common.all')}, ...outcomeOptions],
      value: outcome,
      onChange: setOutcome,
    },
    emptyState: describeEmptyTab(t, 'attempts'),
  };
}
