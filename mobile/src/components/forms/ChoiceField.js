import {ChoiceChips} from '../inputs/ChoiceChips.js';

export function ChoiceField({form, name, ...inputProps}) {
  return <ChoiceChips {...form.getField(name)} {...inputProps} />;
}
