import moment from 'moment';
import {useSelector} from 'react-redux';
import {joinDetails, parseInstant} from '../format/index.js';
import {selectKioskSession} from '../session/index.js';
import {useCurrentTimeMs} from '../timers/index.js';
import {kioskApi} from './kioskApi.js';

/** The kiosk as of its last heartbeat, or of its pairing, with a `title` and the site's `time`. */
export function useKioskDetails() {
  const session = useSelector(selectKioskSession);
  const kiosk = kioskApi.endpoints.getOwnKiosk.useQueryState().data ?? session ?? {};
  const utcOffset = parseInstant(kiosk.currentTime).utcOffset();
  return {
    organisationName: kiosk.organisationName,
    tempLimitC: kiosk.tempLimitC,
    title: joinDetails(kiosk.siteName, kiosk.name),
    time: moment(useCurrentTimeMs()).utcOffset(utcOffset).format('HH:mm'),
  };
}
