import {useSiteOptions} from '@portico/client/sites';
import {bindField} from './bindField.js';
import {SelectField} from './SelectField.jsx';

/** The value is a site's id. `emptyLabel` adds a first choice whose value is null. */
export function SiteField({emptyLabel, ...props}) {
  const {options} = useSiteOptions(emptyLabel);
  const {value, ...fieldProps} = bindField(props);
  return <SelectField options={options} value={value || null} {...fieldProps} />;
}
