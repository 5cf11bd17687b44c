import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {formatTime, formatTimeZone, parseInstant} from '../format/index.js';
import {useErrorText} from '../i18n/index.js';
import {visitsApi} from './visitsApi.js';

// Night is last, so that it is never the tab that opens first.
const DAY_PARTS = ['morning', 'afternoon', 'evening', 'night'];

function getDayPart(start) {
  const hour = parseInstant(start).hour();
  if (hour < 6) return 'night';
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

const getCityName = timeZone => formatTimeZone(timeZone).split('/').pop();

/** The start times of one date at a site, a part of the day at a time. `field` holds the choice. */
export function useSlotPicker({code, site, date, field}) {
  const {t} = useTranslation();
  const getErrorText = useErrorText();
  const query = visitsApi.useListSlotsQuery({code, siteId: site.id, date});
  const [chosenDayPart, setChosenDayPart] = useState(field.value && getDayPart(field.value));
  const starts = query.currentData?.items ?? [];
  const dayParts = DAY_PARTS.filter(part => starts.some(start => getDayPart(start) === part));
  const dayPart = dayParts.includes(chosenDayPart) ? chosenDayPart : dayParts[0];

  return {
    isLoading: query.isFetching && !query.currentData,
    loadErrorText: query.isError && !query.currentData ? getErrorText(query.error) : null,
    retry: query.refetch,
    tabs: {
      options: dayParts.map(value => ({value, label: t(`visits.booking.dayParts.${value}`)})),
      value: dayPart,
      onChange: setChosenDayPart,
    },
    options: starts
      .filter(start => getDayPart(start) === dayPart)
      .map(start => ({value: start, label: formatTime(start)})),
    value: field.value,
    onChange: field.onChange,
    error: field.error && (field.value ? field.error : t('visits.booking.chooseTime')),
    hint: t('visits.booking.timeZoneHint', {zone: getCityName(site.timeZone)}),
  };
}
