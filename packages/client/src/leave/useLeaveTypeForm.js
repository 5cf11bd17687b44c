import {LEAVE_CATEGORIES, leaveTypeSchema} from '@portico/domain/leave';
import {useTranslation} from 'react-i18next';
import {useForm} from '../forms/index.js';
import {leavePolicyApi} from './leavePolicyApi.js';

/** Adds a leave type, or edits `leaveType`. */
export function useLeaveTypeForm(leaveType = {}) {
  const {t} = useTranslation();
  const [saveLeaveType] = leavePolicyApi.useSaveLeaveTypeMutation();
  const {id, name = '', yearlyDays = '', category = 'other'} = leaveType;
  return {
    title: id ? t('leave.types.edit') : t('leave.types.add'),
    categoryOptions: LEAVE_CATEGORIES.map(value => ({
      value,
      label: t(`leave.categories.${value}`),
    })),
    form: useForm({
      schema: leaveTypeSchema,
      initialValues: {name, category, yearlyDays: String(yearlyDays)},
      errorFields: {LEAVE_TYPE_NAME_TAKEN: 'name'},
      onSubmit: values => saveLeaveType({id, ...values}).unwrap(),
      successMessage: id ? t('common.saved') : t('leave.types.wasAdded'),
    }),
  };
}
