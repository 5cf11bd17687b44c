import {useTranslation} from 'react-i18next';
import {formatDate} from '../format/index.js';
import {useConfirmation} from '../forms/index.js';
import {leavePolicyApi} from './leavePolicyApi.js';

export function useHolidayRemoval() {
  const {t} = useTranslation();
  const [removeHoliday] = leavePolicyApi.useRemoveHolidayMutation();
  return useConfirmation({
    describe: ({name, date}) => ({
      title: t('leave.holidays.removeTitle', {name}),
      message: t('leave.holidays.removeMessage', {date: formatDate(date)}),
      confirmLabel: t('leave.holidays.remove'),
    }),
    onConfirm: holiday => removeHoliday(holiday.id).unwrap(),
    successMessage: t('leave.holidays.wasRemoved'),
  });
}
