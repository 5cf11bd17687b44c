import classes from './DetailRow.module.css';
import {Icon} from './Icon.jsx';

export function DetailRow({icon, label, value}) {
  return (
    <dl className={classes.row}>
      <dt className={classes.label}>
        {icon && <Icon name={icon} />}
        {label}
      </dt>
      <dd className={classes.value}>{value}</dd>
    </dl>
  );
}
