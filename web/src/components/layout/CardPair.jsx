import classes from './grids.module.css';

/** Two cards in the columns of a SplitLayout, stretched to the same height. */
export function CardPair({children}) {
  return <div className={classes.split}>{children}</div>;
}
