import {Keyboard} from 'react-native';
import {Button} from '../buttons/Button.js';

export function SubmitButton({form, ...buttonProps}) {
  function submitForm() {
    Keyboard.dismiss();
    form.submit();
  }

  return <Button isLoading={form.isSubmitting} onPress={submitForm} {...buttonProps} />;
}
