import {TextInput} from '@mantine/core';
import {Icon} from '../display/Icon.jsx';

export function SearchField({value, onChange, placeholder, ...inputProps}) {
  return (
    <TextInput
      type="search"
      w="20rem"
      maw="100%"
      aria-label={placeholder}
      placeholder={placeholder}
      leftSection={<Icon name="magnify" />}
      leftSectionPointerEvents="none"
      value={value}
      onChange={event => onChange(event.currentTarget.value)}
      {...inputProps}
    />
  );
}
