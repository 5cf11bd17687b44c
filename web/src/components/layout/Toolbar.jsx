import classes from './grids.module.css';

export function Toolbar({children}) {
  return <div className={classes.toolbar}>{children}</div>;
}
