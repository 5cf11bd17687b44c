import {useTimeZoneOptions} from '@portico/client/organisation';
import {bindField} from './bindField.js';
import {SelectField} from './SelectField.jsx';

export function TimeZoneField(props) {
  const field = bindField(props);
  return (
    <SelectField
      searchable
      selectFirstOptionOnChange
      options={useTimeZoneOptions(field.value)}
      {...field}
    />
  );
}
