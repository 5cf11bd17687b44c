import classes from './grids.module.css';

export function SplitLayout({aside, children}) {
  return (
    <div className={classes.split}>
      <div className={classes.column}>{children}</div>
      <div className={classes.column}>{aside}</div>
    </div>
  );
}
