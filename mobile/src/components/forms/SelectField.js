import {Select} from '../inputs/Select.js';

export function SelectField({form, name, ...inputProps}) {
  return <Select {...form.getField(name)} {...inputProps} />;
}
