import {useCorrectionForm} from '@portico/client/attendance';
import {useTranslation} from 'react-i18next';
import {
  Avatar,
  FormScreen,
  ListCard,
  ListRow,
  SwitchField,
  TextField,
} from '../../components/index.js';
import {ShiftFields} from './ShiftFields.js';

export function AttendanceCorrectionScreen({route}) {
  const {t} = useTranslation();
  const {person, draft} = route.params;
  const {form, hints, dateText, canMarkAbsent} = useCorrectionForm(person, draft);
  return (
    <FormScreen
      title={t('attendance.correction.action')}
      form={form}
      submitLabel={t('attendance.correction.submit')}
    >
      <ListCard>
        <ListRow
          leading={<Avatar name={person.name} />}
          title={person.name}
          subtitle={dateText}
          caption={hints.recordedText}
        />
        {canMarkAbsent && (
          <SwitchField form={form} name="isAbsent" label={t('attendance.correction.markAbsent')} />
        )}
      </ListCard>
      {!form.values.isAbsent && <ShiftFields form={form} hints={hints} />}
      <TextField
        form={form}
        name="reason"
        label={t('regularisation.reason')}
        hint={t('attendance.correction.reasonHint')}
        placeholder={t('attendance.correction.reasonPlaceholder')}
        multiline
      />
    </FormScreen>
  );
}
