import {DateInput} from '../inputs/DateInput.js';

export function DateField({form, name, ...inputProps}) {
  return <DateInput {...form.getField(name)} {...inputProps} />;
}
