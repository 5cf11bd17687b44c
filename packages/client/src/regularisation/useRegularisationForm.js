import {regularisationSchema} from '@portico/domain/attendance';
import {useTranslation} from 'react-i18next';
import {useShiftHints} from '../attendance/index.js';
import {useForm} from '../forms/index.js';
import {regularisationApi} from './regularisationApi.js';
import {useRegularisationLimits} from './useRegularisationLimits.js';

const EMPTY_VALUES = {date: '', inTime: '', outTime: '', siteId: null, reason: ''};

/** `draft` holds any of `{date, inTime, outTime}`. */
export function useRegularisationForm(draft) {
  const {t} = useTranslation();
  const [submitRegularisation] = regularisationApi.useSubmitRegularisationMutation();
  const {dateRange, limitMessage} = useRegularisationLimits();
  const form = useForm({
    schema: regularisationSchema,
    initialValues: {...EMPTY_VALUES, ...draft},
    onSubmit: values => submitRegularisation(values).unwrap(),
    successMessage: t('regularisation.form.sent'),
    errorFields: {REGULARISATION_ALREADY_PENDING: 'date', REGULARISATION_DATE_OUT_OF_RANGE: 'date'},
  });
  return {form, hints: useShiftHints(form.values), dateRange, limitMessage};
}
