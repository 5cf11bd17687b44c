import {useLeaveTypeForm} from '@portico/client/leave';
import {useTranslation} from 'react-i18next';
import {ChoiceField, FormDialog, TextField} from '../../components/index.js';

export function LeaveTypeFormDialog({leaveType, onClose}) {
  const {t} = useTranslation();
  const {form, title, categoryOptions} = useLeaveTypeForm(leaveType);
  return (
    <FormDialog isOpen onClose={onClose} title={title} form={form} submitLabel={t('common.save')}>
      <TextField form={form} name="name" label={t('common.name')} data-autofocus />
      <TextField
        form={form}
        name="yearlyDays"
        label={t('leave.types.yearlyDays')}
        hint={t('leave.types.yearlyDaysHint')}
        inputMode="decimal"
      />
      <ChoiceField
        form={form}
        name="category"
        label={t('leave.types.category')}
        hint={t('leave.types.categoryHint')}
        options={categoryOptions}
      />
    </FormDialog>
  );
}
