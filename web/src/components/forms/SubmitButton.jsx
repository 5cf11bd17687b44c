import {ActionButton} from '../buttons/ActionButton.jsx';

export function SubmitButton({form, ...buttonProps}) {
  return <ActionButton type="submit" loading={form.isSubmitting} {...buttonProps} />;
}
