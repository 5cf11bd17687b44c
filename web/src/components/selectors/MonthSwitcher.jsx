import {addMonths, formatMonth} from '@portico/client/format';
import {useTranslation} from 'react-i18next';
import {PeriodSwitcher} from './PeriodSwitcher.jsx';

export function MonthSwitcher({month, onChange, minMonth, maxMonth}) {
  const {t} = useTranslation();
  const hasPrevious = !minMonth || month > minMonth;
  const hasNext = !maxMonth || month < maxMonth;
  return (
    <PeriodSwitcher
      label={formatMonth(month)}
      previousLabel={t('common.previousMonth')}
      nextLabel={t('common.nextMonth')}
      onPrevious={hasPrevious ? () => onChange(addMonths(month, -1)) : undefined}
      onNext={hasNext ? () => onChange(addMonths(month, 1)) : undefined}
    />
  );
}
