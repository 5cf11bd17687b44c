import {useHolidayForm, useHolidayRemoval} from '@portico/client/leave';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ConfirmationSheet,
  DateField,
  FormScreen,
  TextField,
} from '../../components/index.js';

export function HolidayFormScreen({route}) {
  const {t} = useTranslation();
  const holiday = route.params?.holiday;
  const {form, title} = useHolidayForm(holiday);
  const removal = useHolidayRemoval();
  const [isRemoved, setIsRemoved] = useState(false);

  return (
    <FormScreen title={title} form={form} submitLabel={t('common.save')} shouldClose={isRemoved}>
      <TextField form={form} name="name" label={t('common.name')} />
      <DateField
        form={form}
        name="date"
        label={t('common.date')}
        hint={t('leave.holidays.dateHint')}
      />
      {holiday && (
        <Button
          label={t('leave.holidays.remove')}
          icon="trash-can-outline"
          variant="outlined"
          tone="danger"
          onPress={() => removal.open(holiday)}
        />
      )}
      <ConfirmationSheet confirmation={removal} onConfirmed={() => setIsRemoved(true)} />
    </FormScreen>
  );
}
