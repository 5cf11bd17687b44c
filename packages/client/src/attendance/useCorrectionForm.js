import {correctionSchema} from '@portico/domain/attendance';
import {useTranslation} from 'react-i18next';
import {formatLongDate} from '../format/index.js';
import {useForm} from '../forms/index.js';
import {attendanceApi} from './attendanceApi.js';
import {useShiftHints} from './useShiftHints.js';

/** An admin's correction of one day. `draft` is `{date, inTime, outTime}`. */
export function useCorrectionForm(person, draft) {
  const {t} = useTranslation();
  const [correctAttendance] = attendanceApi.useCorrectAttendanceMutation();
  const form = useForm({
    schema: correctionSchema,
    initialValues: {...draft, personId: person.id, siteId: null, isAbsent: false, reason: ''},
    onSubmit: values => correctAttendance(values).unwrap(),
    successMessage: t('attendance.correction.saved'),
  });
  return {
    form,
    hints: useShiftHints(form.values),
    dateText: formatLongDate(draft.date),
    canMarkAbsent: Boolean(draft.inTime),
  };
}
