import {UnstyledButton} from '@mantine/core';
import {getLinkProps} from '../buttons/getLinkProps.js';
import classes from './RowTarget.module.css';

/** Makes a row's title the link or button, with a click area that covers the whole row. */
export function RowTarget({to, onClick, isSelected, children}) {
  if (!to && !onClick) return children;
  return (
    <UnstyledButton
      className={classes.target}
      data-row-target
      aria-current={isSelected || undefined}
      onClick={onClick}
      {...getLinkProps(to)}
    >
      {children}
    </UnstyledButton>
  );
}
