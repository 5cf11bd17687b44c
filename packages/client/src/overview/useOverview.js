import {useTranslation} from 'react-i18next';
import {usePagedList} from '../api/index.js';
import {formatLongDate, getToday, joinDetails} from '../format/index.js';
import {describeGateEvent, gateApi} from '../gate/index.js';
import {useSetupSteps} from '../organisation/index.js';
import {describeOverview} from './describeOverview.js';
import {overviewApi} from './overviewApi.js';

const GATE_EVENT_COUNT = 5;
// No socket event announces a new date or a missed kiosk heartbeat.
const POLLING_INTERVAL_MS = 120000;

/** The admin's dashboard, for one site or all. `overview` is undefined until it has loaded. */
export function useOverview(siteId) {
  const {t} = useTranslation();
  const query = overviewApi.useGetOverviewQuery(
    {siteId},
    {pollingInterval: POLLING_INTERVAL_MS, skipPollingIfUnfocused: true},
  );
  const {needsSetup} = useSetupSteps();
  const gateEvents = usePagedList(
    gateApi.endpoints.listGateEvents,
    {siteId, limit: GATE_EVENT_COUNT},
    {mapItem: describeGateEvent},
  );
  return {
    query,
    subtitle: joinDetails(
      formatLongDate(query.data?.date ?? getToday()),
      t('overview.updatesLive'),
    ),
    overview: query.data && describeOverview(query.data, siteId),
    gateEvents: {...gateEvents, hasMore: false},
    needsSetup,
  };
}
