import {useTranslation} from 'react-i18next';
import {usePerson} from '../session/index.js';

/** The action beside a new scan on the ID status screen: the first booking, or else closing it. */
export function useIdNextStep(needsScan) {
  const {t} = useTranslation();
  if (usePerson().hasBookedVisit) {
    return {isBooking: false, label: t(needsScan ? 'common.notNow' : 'common.done')};
  }
  return {isBooking: true, label: t(needsScan ? 'govId.bookAnyway' : 'visits.book')};
}
