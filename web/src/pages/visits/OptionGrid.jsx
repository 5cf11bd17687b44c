import {useId} from 'react';
import classes from './OptionGrid.module.css';

/** Radio buttons drawn as equal tiles. An option is `{value, label, text?, caption?}`. */
export function OptionGrid({label, variant, options, value, onChange}) {
  const name = useId();

  return (
    <div role="radiogroup" aria-label={label} className={classes.grid} data-variant={variant}>
      {options.map(option => (
        <label key={option.value} className={classes.tile}>
          <input
            type="radio"
            name={name}
            aria-label={option.label}
            checked={option.value === value}
            onChange={() => onChange(option.value)}
          />
          {option.caption && <span className={classes.caption}>{option.caption}</span>}
          {option.text ?? option.label}
        </label>
      ))}
    </div>
  );
}
