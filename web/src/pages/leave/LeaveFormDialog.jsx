import {useLeaveForm} from '@portico/client/leave';
import {MAX_LEAVE_REASON_LENGTH} from '@portico/domain/leave';
import {useTranslation} from 'react-i18next';
import {
  ChoiceField,
  DateField,
  FieldRow,
  FormDialog,
  Notice,
  SwitchField,
  TextAreaField,
} from '../../components/index.js';
import {OfflineFormNotice} from '../offline/OfflineFormNotice.jsx';

export function LeaveFormDialog({balances, date, queueItemId, onClose}) {
  const {t} = useTranslation();
  const {form, typeOptions, minDate, maxDate, changeFrom, preview} = useLeaveForm({
    balances,
    date,
    queueItemId,
  });

  return (
    <FormDialog
      isOpen
      onClose={onClose}
      title={t('leave.applyForLeave')}
      form={form}
      submitLabel={t('leave.form.submit')}
      size="32rem"
    >
      <OfflineFormNotice />
      <ChoiceField form={form} name="typeId" label={t('leave.form.type')} options={typeOptions} />
      <FieldRow>
        <DateField
          form={form}
          name="from"
          label={t('common.from')}
          minDate={minDate}
          maxDate={maxDate}
          onChange={changeFrom}
          data-autofocus
        />
        <DateField
          form={form}
          name="to"
          label={t('common.to')}
          minDate={form.values.from || minDate}
          maxDate={maxDate}
        />
      </FieldRow>
      <SwitchField
        form={form}
        name="halfDay"
        label={t('leave.halfDay')}
        hint={t('leave.form.halfDayHint')}
      />
      <Notice icon="calendar-check-outline" {...preview} />
      <TextAreaField
        form={form}
        name="reason"
        label={t('leave.form.reason')}
        hint={t('leave.form.reasonHint')}
        maxLength={MAX_LEAVE_REASON_LENGTH}
      />
    </FormDialog>
  );
}
