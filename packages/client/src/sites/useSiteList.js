import {usePagedList} from '../api/index.js';
import {formatDistance, formatTimeZone, joinDetails} from '../format/index.js';
import {i18n} from '../i18n/index.js';
import {sitesApi} from './sitesApi.js';

// Four decimal places of a degree are about 11 m.
const SHOWN_DECIMAL_COUNT = 4;

function describeSite(site) {
  const isArchived = site.archivedAt !== null;
  const radiusText = formatDistance(site.radiusM);
  const timeZoneText = formatTimeZone(site.timeZone);
  return {
    ...site,
    isArchived,
    icon: isArchived ? 'archive-outline' : 'map-marker-radius-outline',
    tone: isArchived ? 'neutral' : 'primary',
    radiusText,
    timeZoneText,
    subtitle: joinDetails(i18n.t('sites.radiusOf', {radius: radiusText}), timeZoneText),
    coordinatesText: [site.lat, site.lng]
      .map(value => value.toFixed(SHOWN_DECIMAL_COUNT))
      .join(', '),
    chip: isArchived
      ? {label: i18n.t('sites.archived'), tone: 'neutral'}
      : {label: i18n.t('sites.active'), tone: 'success'},
  };
}

export function useSiteList() {
  return usePagedList(
    sitesApi.endpoints.listSites,
    {includeArchived: true},
    {mapItem: describeSite},
  );
}
