import {useHolidayForm} from '@portico/client/leave';
import {useTranslation} from 'react-i18next';
import {DateField, FormDialog, TextField} from '../../components/index.js';

export function HolidayFormDialog({holiday, onClose}) {
  const {t} = useTranslation();
  const {form, title} = useHolidayForm(holiday);
  return (
    <FormDialog isOpen onClose={onClose} title={title} form={form} submitLabel={t('common.save')}>
      <TextField form={form} name="name" label={t('common.name')} data-autofocus />
      <DateField
        form={form}
        name="date"
        label={t('common.date')}
        hint={t('leave.holidays.dateHint')}
      />
    </FormDialog>
  );
}
