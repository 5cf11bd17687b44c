import {Button} from '@mantine/core';
import {Icon} from '../display/Icon.jsx';
import {getLinkProps} from './getLinkProps.js';

/** A button, or with `to` a link, with an optional leading icon. */
export function ActionButton({label, icon, to, ...buttonProps}) {
  return (
    <Button leftSection={icon && <Icon name={icon} />} {...getLinkProps(to)} {...buttonProps}>
      {label}
    </Button>
  );
}
