import {ErrorNotice} from '../feedback/ErrorNotice.js';

export function FormError({form}) {
  return <ErrorNotice message={form.errorText} />;
}
