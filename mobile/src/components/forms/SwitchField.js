import {SwitchRow} from '../inputs/SwitchRow.js';

export function SwitchField({form, name, ...inputProps}) {
  return <SwitchRow {...form.getField(name)} {...inputProps} />;
}
