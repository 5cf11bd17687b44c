import {useCorrectionForm} from '@portico/client/attendance';
import {MAX_CORRECTION_REASON_LENGTH} from '@portico/domain/attendance';
import {useTranslation} from 'react-i18next';
import {Avatar, FormDialog, ListRow, SwitchField, TextAreaField} from '../../components/index.js';
import {ShiftFields} from './ShiftFields.jsx';

/** Mount it to open it: the form starts from the day's times. */
export function CorrectionDialog({day: {person, draft}, onClose}) {
  const {t} = useTranslation();
  const {form, hints, dateText, canMarkAbsent} = useCorrectionForm(person, draft);
  return (
    <FormDialog
      isOpen
      onClose={onClose}
      title={t('attendance.correction.action')}
      form={form}
      submitLabel={t('attendance.correction.submit')}
    >
      <ListRow
        leading={<Avatar name={person.name} />}
        title={person.name}
        subtitle={dateText}
        caption={hints.recordedText}
      />
      {canMarkAbsent && (
        <SwitchField form={form} name="isAbsent" label={t('attendance.correction.markAbsent')} />
      )}
      {!form.values.isAbsent && <ShiftFields form={form} hints={hints} />}
      <TextAreaField
        form={form}
        name="reason"
        label={t('regularisation.reason')}
        hint={t('attendance.correction.reasonHint')}
        placeholder={t('attendance.correction.reasonPlaceholder')}
        maxLength={MAX_CORRECTION_REASON_LENGTH}
      />
    </FormDialog>
  );
}
