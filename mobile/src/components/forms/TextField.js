import {TextBox} from '../inputs/TextBox.js';

export function TextField({form, name, ...textBoxProps}) {
  const {value, error, onChange, onBlur} = form.getField(name);
  return (
    <TextBox
      value={String(value ?? '')}
      error={error}
      onChangeText={onChange}
      onBlur={onBlur}
      {...textBoxProps}
    />
  );
}
