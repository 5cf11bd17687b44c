import {useRegularisationForm} from '@portico/client/regularisation';
import {MAX_CORRECTION_REASON_LENGTH} from '@portico/domain/attendance';
import {useTranslation} from 'react-i18next';
import {DateField, FormDialog, Notice, TextAreaField} from '../../components/index.js';
import {ShiftFields} from './ShiftFields.jsx';

/** Mount it to open it: the form starts from `draft`. */
export function RegularisationDialog({draft, onClose}) {
  const {t} = useTranslation();
  const {form, hints, dateRange, limitMessage} = useRegularisationForm(draft);
  return (
    <FormDialog
      isOpen
      onClose={onClose}
      title={t('regularisation.form.title')}
      form={form}
      submitLabel={t('regularisation.form.submit')}
    >
      {limitMessage && <Notice tone="warning" message={limitMessage} />}
      <DateField
        form={form}
        name="date"
        label={t('regularisation.form.day')}
        hint={hints.recordedText}
        minDate={dateRange.from}
        maxDate={dateRange.to}
        data-autofocus
      />
      <ShiftFields form={form} hints={hints} />
      <TextAreaField
        form={form}
        name="reason"
        label={t('regularisation.reason')}
        placeholder={t('regularisation.form.reasonPlaceholder')}
        maxLength={MAX_CORRECTION_REASON_LENGTH}
      />
    </FormDialog>
  );
}
