import {useSiteOptions} from '@portico/client/sites';
import {bindField} from './bindField.js';
import {SelectField} from './SelectField.jsx';

/** The value is a site's id. `emptyLabel` adds a first choice whose value is null. */
export function SiteField({emptyLabel, ...props}) {
  const {options} = useSiteOptions();
  const {value, ...fieldProps} = bindField(props);
  const emptyOptions = emptyLabel ? [{value: null, label: emptyLabel}] : [];
  return (
    <SelectField options={[...emptyOptions, ...options]} value={value || null} {...fieldProps} />
  );
}
