import {useTranslation} from 'react-i18next';
import {addMonths, formatMonth} from '../format/index.js';

/** The props of a PeriodSwitcher that steps through months, which are YYYY-MM strings. */
export function useMonthSwitcher({month, maxMonth, onChange}) {
  const {t} = useTranslation();
  const hasNextMonth = !maxMonth || month < maxMonth;
  return {
    label: formatMonth(month),
    previousLabel: t('common.previousMonth'),
    nextLabel: t('common.nextMonth'),
    onPrevious: () => onChange(addMonths(month, -1)),
    onNext: hasNextMonth ? () => onChange(addMonths(month, 1)) : undefined,
  };
}
