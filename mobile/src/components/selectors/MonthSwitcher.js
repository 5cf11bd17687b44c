import {useMonthSwitcher} from '@portico/client/forms';
import {PeriodSwitcher} from './PeriodSwitcher.js';

export function MonthSwitcher({month, maxMonth, onChange}) {
  const switcherProps = useMonthSwitcher({month, maxMonth, onChange});
  return <PeriodSwitcher {...switcherProps} />;
}
