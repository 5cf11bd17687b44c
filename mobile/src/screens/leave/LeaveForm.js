import {useLeaveForm} from '@portico/client/leave';
import {useTranslation} from 'react-i18next';
import {
  ChoiceField,
  DateField,
  FieldRow,
  FormScreen,
  ListCard,
  Notice,
  SwitchField,
  TextField,
} from '../../components/index.js';
import {useAnnouncement} from '../../hooks/useAnnouncement.js';
import {OfflineFormNotice} from '../offline/OfflineFormNotice.js';

export function LeaveForm({balances, date, queueItemId}) {
  const {t} = useTranslation();
  const {form, typeOptions, minDate, maxDate, changeFrom, preview} = useLeaveForm({
    balances,
    date,
    queueItemId,
  });
  useAnnouncement(preview.title && `${preview.title}. ${preview.message}`);

  return (
    <FormScreen title={t('leave.applyForLeave')} form={form} submitLabel={t('leave.form.submit')}>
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
        />
        <DateField
          form={form}
          name="to"
          label={t('common.to')}
          minDate={form.values.from || minDate}
          maxDate={maxDate}
        />
      </FieldRow>
      <ListCard>
        <SwitchField
          form={form}
          name="halfDay"
          label={t('leave.halfDay')}
          hint={t('leave.form.halfDayHint')}
        />
      </ListCard>
      <Notice icon="calendar-check-outline" {...preview} />
      <TextField
        form={form}
        name="reason"
        label={t('leave.form.reason')}
        hint={t('leave.form.reasonHint')}
        multiline
      />
    </FormScreen>
  );
}
