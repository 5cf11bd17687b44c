import {useSiteOptions} from '@portico/client/sites';
import {Select} from './Select.js';

/** `emptyLabel` adds a first option whose value is null. */
export function SiteSelect({emptyLabel, value, ...selectProps}) {
  const {options} = useSiteOptions(emptyLabel);
  return <Select options={options} value={value || null} {...selectProps} />;
}
