import classes from './grids.module.css';

export function StatGrid({children}) {
  return <div className={classes.stats}>{children}</div>;
}
