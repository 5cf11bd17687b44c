import {validateInput} from '@portico/domain/validation';
import {getIn, useFormik} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useErrorText} from '../i18n/index.js';
import {useTask} from './useTask.js';

/** Returns `{[path]: {rule, params}}`, as the server would for the same values. */
function findViolations(schema, values) {
  try {
    validateInput(schema, values);
    return {};
  } catch (error) {
    if (error.code !== 'VALIDATION_FAILED') throw error;
    return error.details.fields;
  }
}

/**
 * Form state for both clients. `onSubmit` gets the values cast by `schema` and rejects on failure.
 * `errorFields` maps an error code to the field that shows it.
 */
export function useForm({
  schema,
  initialValues,
  onSubmit,
  successMessage,
  errorFields = {},
  enableReinitialize = false,
}) {
  const {t} = useTranslation();
  const getErrorText = useErrorText();
  const formik = useFormik({
    initialValues,
    enableReinitialize,
    validateOnChange: false,
    validateOnBlur: false,
  });
  const {values} = formik;
  const violations = findViolations(schema, values);
  const [failure, setFailure] = useState(null);
  const task = useTask(onSubmit, {successMessage, onError: error => setFailure({error, values})});
  const serverViolations = failure?.error.details?.fields ?? {};

  function getViolationText({rule, params}) {
    return t([`validation.${rule}`, 'validation.invalid'], params);
  }

  function getFieldError(name) {
    const value = getIn(values, name);
    const wasEdited = getIn(formik.touched, name) && value !== getIn(formik.initialValues, name);
    if (violations[name] && (wasEdited || formik.status?.wasSubmitted)) {
      return getViolationText(violations[name]);
    }
    // The server's objection holds only for the value that it was sent.
    if (!failure || value !== getIn(failure.values, name)) return undefined;
    if (serverViolations[name]) return getViolationText(serverViolations[name]);
    return errorFields[failure.error.code] === name ? getErrorText(failure.error) : undefined;
  }

  function getFormErrorText() {
    if (!failure || failure.error.code in errorFields) return undefined;
    const isShownByField = Object.keys(serverViolations).some(name => name in values);
    return isShownByField ? undefined : getErrorText(failure.error);
  }

  function setValue(name, value) {
    formik.setFieldValue(name, value);
  }

  async function submit() {
    formik.setStatus({wasSubmitted: true});
    if (Object.keys(violations).length > 0) return false;
    setFailure(null);
    return task.run(validateInput(schema, values));
  }

  function reset(nextValues) {
    setFailure(null);
    formik.resetForm(nextValues && {values: nextValues});
  }

  return {
    values,
    isDirty: formik.dirty,
    isSubmitting: task.isRunning,
    error: failure?.error,
    errorText: getFormErrorText(),
    hasFieldErrors:
      Boolean(formik.status?.wasSubmitted) &&
      Object.keys({...values, ...violations}).some(getFieldError),
    getField: name => ({
      name,
      value: getIn(values, name),
      error: getFieldError(name),
      onChange: value => setValue(name, value),
      onBlur() {
        formik.setFieldTouched(name);
      },
    }),
    setValue,
    setValues: changes => Object.entries(changes).forEach(([name, value]) => setValue(name, value)),
    submit,
    reset,
  };
}
