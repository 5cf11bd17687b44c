import {useLeaveTypeActions, useLeaveTypeForm} from '@portico/client/leave';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ChoiceField,
  ConfirmationSheet,
  FormScreen,
  TextField,
} from '../../components/index.js';

export function LeaveTypeFormScreen({route}) {
  const {t} = useTranslation();
  const leaveType = route.params?.leaveType;
  const {form, title, categoryOptions} = useLeaveTypeForm(leaveType);
  const {removal} = useLeaveTypeActions();
  const [isRemoved, setIsRemoved] = useState(false);

  return (
    <FormScreen title={title} form={form} submitLabel={t('common.save')} shouldClose={isRemoved}>
      <TextField form={form} name="name" label={t('common.name')} />
      <TextField
        form={form}
        name="yearlyDays"
        label={t('leave.types.yearlyDays')}
        hint={t('leave.types.yearlyDaysHint')}
        keyboardType="decimal-pad"
      />
      <ChoiceField
        form={form}
        name="category"
        label={t('leave.types.category')}
        hint={t('leave.types.categoryHint')}
        options={categoryOptions}
      />
      {leaveType && (
        <Button
          label={t('leave.types.remove')}
          icon="trash-can-outline"
          variant="outlined"
          tone="danger"
          onPress={() => removal.open(leaveType)}
        />
      )}
      <ConfirmationSheet confirmation={removal} onConfirmed={() => setIsRemoved(true)} />
    </FormScreen>
  );
}
