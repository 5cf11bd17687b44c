import {Text} from '@mantine/core';
import {Icon} from '../display/Icon.jsx';
import {IconDisc} from '../display/IconDisc.jsx';
import {StatusChip} from '../display/StatusChip.jsx';
import classes from './ListRow.module.css';
import {RowTarget} from './RowTarget.jsx';

export function ListRow({
  title,
  subtitle,
  caption,
  icon,
  tone,
  leading,
  trailing,
  chip,
  to,
  onClick,
  isSelected = false,
  children,
}) {
  return (
    <div className={classes.row} data-selected={isSelected || undefined}>
      {leading ?? (icon && <IconDisc icon={icon} tone={tone} />)}
      <div className={classes.body}>
        <div className={classes.texts}>
          <Text component="div" variant="label">
            <RowTarget to={to} onClick={onClick} isSelected={isSelected}>
              {title}
            </RowTarget>
          </Text>
          {subtitle && <div className={classes.detail}>{subtitle}</div>}
          {caption && <div className={classes.detail}>{caption}</div>}
          {children && <div className={classes.extra}>{children}</div>}
        </div>
        {chip && <StatusChip {...chip} />}
      </div>
      {trailing && <div className={classes.trailing}>{trailing}</div>}
      {(to || onClick) && !trailing && <Icon name="chevron-right" color="textSecondary" />}
    </div>
  );
}
