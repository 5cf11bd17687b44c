import {Flex, Textarea} from '@mantine/core';
import {bindField} from './bindField.js';

/** `maxLength` shows a counter. It does not cut pasted text: the schema reports the excess. */
export function TextAreaField({maxLength, ...props}) {
  const {value, onChange, description, ...inputProps} = bindField(props);
  const text = value ?? '';
  const descriptionWithCounter = (
    <Flex component="span" justify="space-between" gap="md">
      <span>{description}</span>
      <span style={{flex: 'none'}}>{`${text.length}/${maxLength}`}</span>
    </Flex>
  );
  return (
    <Textarea
      rows={3}
      resize="vertical"
      value={text}
      onChange={event => onChange(event.currentTarget.value)}
      description={maxLength ? descriptionWithCounter : description}
      {...inputProps}
    />
  );
}
