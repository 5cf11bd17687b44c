import {Text} from '@mantine/core';
import {getLinkProps} from '../buttons/getLinkProps.js';
import {Card} from '../layout/Card.jsx';
import {IconDisc} from './IconDisc.jsx';
import classes from './StatCard.module.css';

export function StatCard({icon, tone, label, value, caption, to, children}) {
  return (
    <Card component="div" className={classes.card} {...getLinkProps(to)}>
      <div className={classes.header}>
        <Text c="dimmed" miw={0}>
          {label}
        </Text>
        {icon && <IconDisc icon={icon} tone={tone} />}
      </div>
      <div className={classes.value}>{value}</div>
      {caption && (
        <Text variant="caption" c="dimmed">
          {caption}
        </Text>
      )}
      {children}
    </Card>
  );
}
