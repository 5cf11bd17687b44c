import {Keyboard} from 'react-native';
import {Button} from '../buttons/Button.js';

export function SubmitButton({form, onSubmitted, ...buttonProps}) {
  async function submitForm() {
    Keyboard.dismiss();
    if (await form.submit()) onSubmitted?.();
  }

  return <Button isLoading={form.isSubmitting} onPress={submitForm} {...buttonProps} />;
}
