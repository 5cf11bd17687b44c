import {Group} from '@mantine/core';
import {useWorkingWeekForm} from '@portico/client/leave';
import {useTranslation} from 'react-i18next';
import {ChoiceField, Form, FormError, SubmitButton} from '../../components/index.js';

export function WorkingWeekForm({workingDays}) {
  const {t} = useTranslation();
  const {form, weekdayOptions} = useWorkingWeekForm(workingDays);
  return (
    <Form form={form} isGuarded>
      <ChoiceField
        form={form}
        name="workingDays"
        label={t('leave.week.workingDays')}
        hint={t('leave.week.description')}
        options={weekdayOptions}
        isMultiple
      />
      <FormError form={form} />
      <Group justify="end">
        <SubmitButton form={form} label={t('leave.week.save')} />
      </Group>
    </Form>
  );
}
