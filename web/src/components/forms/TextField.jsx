import {Text, TextInput} from '@mantine/core';
import {bindField} from './bindField.js';

export function TextField({suffix, ...props}) {
  const {value, onChange, ...inputProps} = bindField(props);
  return (
    <TextInput
      value={value ?? ''}
      onChange={event => onChange(event.currentTarget.value)}
      rightSection={suffix && <Text c="dimmed">{suffix}</Text>}
      rightSectionPointerEvents="none"
      {...inputProps}
    />
  );
}
