import {workingWeekSchema} from '@portico/domain/leave';
import {useTranslation} from 'react-i18next';
import {getWeekdayNames} from '../format/index.js';
import {useForm} from '../forms/index.js';
import {leavePolicyApi} from './leavePolicyApi.js';

export function useWorkingWeekForm(workingDays) {
  const {t} = useTranslation();
  const [updateWorkingWeek] = leavePolicyApi.useUpdateWorkingWeekMutation();
  return {
    weekdayOptions: getWeekdayNames('short').map((label, index) => ({value: index + 1, label})),
    form: useForm({
      schema: workingWeekSchema,
      initialValues: {workingDays},
      enableReinitialize: true,
      onSubmit: values => updateWorkingWeek(values).unwrap(),
      successMessage: t('common.saved'),
    }),
  };
}
