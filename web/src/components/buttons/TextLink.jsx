import {UnstyledButton} from '@mantine/core';
import {getLinkProps} from './getLinkProps.js';
import classes from './TextLink.module.css';

export function TextLink({to, ...buttonProps}) {
  return <UnstyledButton className={classes.link} {...getLinkProps(to)} {...buttonProps} />;
}
