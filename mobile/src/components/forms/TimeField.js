import {TimeInput} from '../inputs/TimeInput.js';

export function TimeField({form, name, ...inputProps}) {
  return <TimeInput {...form.getField(name)} {...inputProps} />;
}
