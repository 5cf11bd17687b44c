import {useTranslation} from 'react-i18next';
import {ErrorNotice} from '../feedback/ErrorNotice.js';

/** For the footer of a form that scrolls, where a field with an error can be off screen. */
export function FormErrorSummary({form, action}) {
  const {t} = useTranslation();
  if (form.hasFieldErrors) return <ErrorNotice message={t('common.checkFields')} />;
  return <ErrorNotice message={form.errorText} action={action} />;
}
