import {Text} from '@mantine/core';
import {Avatar} from './Avatar.jsx';
import classes from './PersonLabel.module.css';

/** A name beside its avatar, or beside `leading` for a record that is not a person. */
export function PersonLabel({name, subtitle, leading}) {
  return (
    <span className={classes.label}>
      {leading ?? <Avatar name={name} />}
      <span className={classes.texts}>
        <Text span variant="label">
          {name}
        </Text>
        {subtitle && (
          <Text span variant="caption" c="dimmed">
            {subtitle}
          </Text>
        )}
      </span>
    </span>
  );
}
