import {useRegularisationForm} from '@portico/client/regularisation';
import {useTranslation} from 'react-i18next';
import {DateField, FormScreen, Notice, TextField} from '../../components/index.js';
import {ShiftFields} from './ShiftFields.js';

export function RegularisationFormScreen({route}) {
  const {t} = useTranslation();
  const {form, hints, dateRange, limitMessage} = useRegularisationForm(route.params?.draft);
  return (
    <FormScreen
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
      />
      <ShiftFields form={form} hints={hints} />
      <TextField
        form={form}
        name="reason"
        label={t('regularisation.reason')}
        placeholder={t('regularisation.form.reasonPlaceholder')}
        multiline
      />
    </FormScreen>
  );
}
