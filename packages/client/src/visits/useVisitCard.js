import {useTranslation} from 'react-i18next';
import {usePagedList} from '../api/index.js';
import {formatShortDate, formatTime} from '../format/index.js';
import {describeVisit} from './describeVisit.js';
import {visitsApi} from './visitsApi.js';

/** `card` is null while `query` loads, and for a visit that has no valid QR code. */
export function useVisitCard(id) {
  const {t} = useTranslation();
  const query = visitsApi.useGetOwnVisitQuery(id);
  // The list is stored whenever the app opens, so offline it has a card that was never opened.
  const {items} = usePagedList(visitsApi.endpoints.listOwnVisits, {period: 'upcoming'});
  const visit = items.find(item => item.id === id && item.qrPayload) ?? query.currentData;
  if (!visit?.qrPayload) return {query, card: null};

  const figures = [
    {label: t('common.date'), value: formatShortDate(visit.start)},
    {label: t('visits.card.entryFrom'), value: formatTime(visit.entryStart)},
    {label: t('visits.card.validUntil'), value: formatTime(visit.end)},
  ];
  return {query, card: {...describeVisit(visit), figures}};
}
