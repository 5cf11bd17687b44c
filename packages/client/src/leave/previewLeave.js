import {
  countDates,
  countLeaveDays,
  listWorkingDates,
  listYearlyCharges,
} from '@portico/domain/leave';
import {i18n} from '../i18n/index.js';
import {describeChargeEffect} from './describeLeave.js';
import {formatLeaveLength} from './formatLeave.js';

/**
 * The `{tone, title, message}` that previews a request. `yearBalances` holds the getLeaveBalances
 * reply of each year in the range.
 */
export function previewLeave({typeId, from, to, halfDay}, yearBalances) {
  const workingDates = listWorkingDates(
    {from, to},
    {
      workingDays: yearBalances[0].workingDays,
      pastWorkingWeeks: yearBalances[0].pastWorkingWeeks,
      holidayDates: yearBalances.flatMap(({holidays}) => holidays.map(holiday => holiday.date)),
    },
  );
  if (workingDates.length === 0)
    return {tone: 'warning', message: i18n.t('errors.NO_WORKING_DAYS')};

  const effects = listYearlyCharges(workingDates, halfDay).map(charge => {
    const {items} = yearBalances.find(({year}) => year === charge.year);
    const remainingDays = items.find(balance => balance.typeId === typeId)?.remainingDays ?? 0;
    return describeChargeEffect({...charge, remainingDays});
  });
  const lines = effects.map(effect => effect.text);
  const daysOffCount = countDates(from, to) - workingDates.length;
  if (daysOffCount > 0) lines.push(i18n.t('leave.form.daysOff', {count: daysOffCount}));

  return {
    tone: effects.some(effect => effect.isOverdrawn) ? 'warning' : 'primary',
    title: formatLeaveLength({days: countLeaveDays(workingDates, halfDay), halfDay}),
    message: `${lines.join('. ')}.`,
  };
}
