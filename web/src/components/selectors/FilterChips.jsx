import {ChoiceChips} from './ChoiceChips.jsx';

export function FilterChips({label, options, value, onChange}) {
  return (
    <ChoiceChips
      data-single-row
      aria-label={label}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
