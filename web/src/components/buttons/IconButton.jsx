import {ActionIcon} from '@mantine/core';
import {MIN_TOUCH_TARGET} from '@portico/client/theme';
import {Icon} from '../display/Icon.jsx';
import {getLinkProps} from './getLinkProps.js';

export function IconButton({icon, label, to, color = 'neutral', ...buttonProps}) {
  return (
    <ActionIcon
      variant="subtle"
      size={MIN_TOUCH_TARGET}
      color={color}
      bg={buttonProps.disabled ? 'transparent' : undefined}
      aria-label={label}
      title={label}
      {...getLinkProps(to)}
      {...buttonProps}
    >
      <Icon name={icon} size={22} />
    </ActionIcon>
  );
}
