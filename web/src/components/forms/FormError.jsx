import {Notice} from '../states/Notice.jsx';

export function FormError({form}) {
  return form.errorText ? <Notice tone="danger" message={form.errorText} /> : null;
}
