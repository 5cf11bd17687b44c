import {useMemo} from 'react';
import {formatTimeZone} from '../format/index.js';
import {organisationApi} from './organisationApi.js';

/** `selectedZone` is always an option: a device can report an alias that the list lacks. */
export function useTimeZoneOptions(selectedZone) {
  const {data} = organisationApi.useListTimeZonesQuery();
  return useMemo(() => {
    const zones = Array.from(new Set([selectedZone, ...(data?.items ?? [])])).filter(Boolean);
    return zones.sort().map(zone => ({value: zone, label: formatTimeZone(zone)}));
  }, [data, selectedZone]);
}
