import {Icon, IconDisc, PersonLabel} from '../../../components/index.js';
import classes from './DatasetPicker.module.css';

export function DatasetPicker({label, options, value, onChange}) {
  return (
    <div className={classes.options} role="radiogroup" aria-label={label}>
      {options.map(option => (
        <label key={option.value} className={classes.option}>
          <input
            type="radio"
            name="dataset"
            checked={option.value === value}
            onChange={() => onChange(option.value)}
          />
          <PersonLabel
            leading={<IconDisc icon={option.icon} tone={option.tone} />}
            name={option.label}
            subtitle={option.description}
          />
          <span className={classes.check}>
            <Icon name="check-circle" color="primary" />
          </span>
        </label>
      ))}
    </div>
  );
}
