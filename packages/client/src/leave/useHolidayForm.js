import {holidaySchema} from '@portico/domain/leave';
import {useTranslation} from 'react-i18next';
import {useForm} from '../forms/index.js';
import {leavePolicyApi} from './leavePolicyApi.js';

/** Adds a holiday, or edits `holiday`. */
export function useHolidayForm(holiday = {}) {
  const {t} = useTranslation();
  const [saveHoliday] = leavePolicyApi.useSaveHolidayMutation();
  const {id, name = '', date = ''} = holiday;
  return {
    title: id ? t('leave.holidays.edit') : t('leave.holidays.add'),
    form: useForm({
      schema: holidaySchema,
      initialValues: {name, date},
      errorFields: {HOLIDAY_DATE_TAKEN: 'date'},
      onSubmit: values => saveHoliday({id, ...values}).unwrap(),
      successMessage: id ? t('common.saved') : t('leave.holidays.wasAdded'),
    }),
  };
}
