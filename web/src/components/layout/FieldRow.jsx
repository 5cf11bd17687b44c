import classes from './grids.module.css';

export function FieldRow({children}) {
  return <div className={classes.fields}>{children}</div>;
}
