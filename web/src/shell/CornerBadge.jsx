import classes from './CornerBadge.module.css';

const MAX_SHOWN_COUNT = 99;

/** A count over the corner of an icon. The control's own label must also state it. */
export function CornerBadge({count, children}) {
  return (
    <span className={classes.anchor}>
      {children}
      {count > 0 && (
        <span className={classes.badge} aria-hidden="true">
          {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
        </span>
      )}
    </span>
  );
}
