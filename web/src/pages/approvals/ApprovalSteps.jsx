import {Text} from '@mantine/core';
import {IconDisc} from '../../components/index.js';
import classes from './ApprovalSteps.module.css';

export function ApprovalSteps({steps}) {
  return (
    <ol className={classes.steps}>
      {steps.map(({key, icon, tone, title, subtitle, comment}) => (
        <li key={key} className={classes.step}>
          <IconDisc icon={icon} tone={tone} />
          <div className={classes.texts}>
            <Text variant="label">{title}</Text>
            <Text variant="caption" c="dimmed">
              {subtitle}
            </Text>
            {comment && <blockquote className={classes.comment}>{comment}</blockquote>}
          </div>
        </li>
      ))}
    </ol>
  );
}
