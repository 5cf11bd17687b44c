import {useWorkingWeekForm} from '@portico/client/leave';
import {useTranslation} from 'react-i18next';
import {Card, ChoiceField, DiscardGuard, FormError, SubmitButton} from '../../components/index.js';

export function WorkingWeekForm({workingDays}) {
  const {t} = useTranslation();
  const {form, weekdayOptions} = useWorkingWeekForm(workingDays);
  return (
    <Card>
      <ChoiceField
        form={form}
        name="workingDays"
        label={t('leave.week.workingDays')}
        hint={t('leave.week.description')}
        options={weekdayOptions}
        isMultiple
      />
      <FormError form={form} />
      <SubmitButton form={form} label={t('leave.week.save')} />
      <DiscardGuard form={form} />
    </Card>
  );
}
