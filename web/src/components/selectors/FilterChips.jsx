import {ChoiceChips} from './ChoiceChips.jsx';

export function FilterChips({label, options, value, onChange}) {
  return <ChoiceChips aria-label={label} options={options} value={value} onChange={onChange} />;
}
