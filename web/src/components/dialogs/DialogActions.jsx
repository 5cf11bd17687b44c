import classes from './DialogActions.module.css';

export function DialogActions({children}) {
  return <div className={classes.actions}>{children}</div>;
}
