import {SiteSelect} from '../inputs/SiteSelect.js';

export function SiteField({form, name, ...inputProps}) {
  return <SiteSelect {...form.getField(name)} {...inputProps} />;
}
