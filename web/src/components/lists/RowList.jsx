import classes from './ListRow.module.css';

export function RowList({children}) {
  return <div className={classes.list}>{children}</div>;
}
