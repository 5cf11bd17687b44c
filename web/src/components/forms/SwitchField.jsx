import {Switch} from '@mantine/core';
import {bindField} from './bindField.js';
import classes from './SwitchField.module.css';

export function SwitchField(props) {
  const {value, onChange, ...switchProps} = bindField(props);
  return (
    <Switch
      labelPosition="left"
      classNames={classes}
      checked={Boolean(value)}
      onChange={event => onChange(event.currentTarget.checked)}
      {...switchProps}
    />
  );
}
