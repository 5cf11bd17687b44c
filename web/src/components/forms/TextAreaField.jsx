import {Textarea} from '@mantine/core';
import {joinDetails} from '@portico/client/format';
import {bindField} from './bindField.js';

/** `maxLength` shows a counter. It does not cut pasted text: the schema reports the excess. */
export function TextAreaField({maxLength, ...props}) {
  const {value, onChange, description, ...inputProps} = bindField(props);
  const text = value ?? '';
  return (
    <Textarea
      rows={3}
      resize="vertical"
      value={text}
      onChange={event => onChange(event.currentTarget.value)}
      description={joinDetails(description, maxLength && `${text.length}/${maxLength}`)}
      {...inputProps}
    />
  );
}
