/**
 * Converts a field's props to Mantine's. `value`, `onChange(value)`, `onBlur` and `error` come
 * from `form` and `name`; a field without a form passes them itself.
 */
export function bindField({form, name, hint, ...props}) {
  return {name, description: hint, ...form?.getField(name), ...props};
}
