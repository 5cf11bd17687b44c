import {ON_SITE_KINDS} from '@portico/domain/gate';
import {MAX_PAGE_SIZE} from '@portico/domain/validation';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {isConnectionError, usePagedList} from '../api/index.js';
import {formatNumber, formatRelativeDateTime} from '../format/index.js';
import {useAction} from '../forms/index.js';
import {useIsOffline} from '../network/index.js';
import {describePersonOnSite} from './describePersonOnSite.js';
import {gateApi} from './gateApi.js';
import {createRollCall} from './rollCall.js';

const STAT_APPEARANCES = {
  employee: {icon: 'account-check-outline', tone: 'success'},
  visitor: {icon: 'badge-account-outline', tone: 'accent'},
  overdue: {icon: 'clock-alert-outline', tone: 'warning'},
};

/** Who is on site now. `onRollCall(rollCall)` prints or shares the evacuation list. */
export function useOnSite({onRollCall}) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const [siteId, setSiteId] = useState(null);
  const [kind, setKind] = useState('');
  const [fetchRollCall] = gateApi.useLazyGetRollCallQuery();
  const list = usePagedList(
    gateApi.endpoints.listPeopleOnSite,
    {siteId, kind, limit: MAX_PAGE_SIZE},
    {mapItem: describePersonOnSite},
  );
  const {firstPage} = list;

  async function loadRollCall() {
    try {
      const {people, generatedAt} = await fetchRollCall({siteId}).unwrap();
      return createRollCall(people.map(describePersonOnSite), generatedAt);
    } catch (error) {
      // Without a connection the cached list is the fallback, but only if it is complete.
      const isListComplete = firstPage && !list.hasMore && !kind;
      if (!isConnectionError(error) || !isListComplete) throw error;
      return createRollCall(list.items, firstPage.generatedAt);
    }
  }

  return {
    list,
    subtitle:
      isOffline && firstPage
        ? t('gate.onSite.asOf', {time: formatRelativeDateTime(firstPage.generatedAt)})
        : t('gate.updatesLive'),
    stats: Object.entries(STAT_APPEARANCES).map(([name, appearance]) => ({
      ...appearance,
      name,
      label: t(`gate.onSite.groups.${name}`),
      value: firstPage ? formatNumber(firstPage[`${name}Count`]) : '–',
    })),
    siteFilter: {value: siteId, onChange: setSiteId},
    kindFilter: {
      value: kind,
      onChange: setKind,
      options: [
        {value: '', label: t('gate.onSite.everyone')},
        ...ON_SITE_KINDS.map(value => ({value, label: t(`gate.onSite.groups.${value}`)})),
      ],
    },
    loadRollCall,
    rollCallExport: useAction(async () => onRollCall(await loadRollCall())),
  };
}
