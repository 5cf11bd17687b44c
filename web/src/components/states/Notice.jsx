import {Text} from '@mantine/core';
import {getToneStyle} from '../../theme/cssVariables.js';
import {ActionButton} from '../buttons/ActionButton.jsx';
import {Icon} from '../display/Icon.jsx';
import classes from './Notice.module.css';

const TONE_ICONS = {
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

export function Notice({tone = 'primary', icon, title, message, action}) {
  return (
    <div
      className={classes.notice}
      style={getToneStyle(tone)}
      role={tone === 'danger' ? 'alert' : 'status'}
    >
      <div className={classes.body}>
        <Icon name={icon ?? TONE_ICONS[tone] ?? 'information-outline'} size={22} color={tone} />
        <div className={classes.texts}>
          {title && (
            <Text variant="label" c={tone}>
              {title}
            </Text>
          )}
          {message && <div>{message}</div>}
        </div>
      </div>
      {action && <ActionButton variant="default" size="sm" {...action} />}
    </div>
  );
}
