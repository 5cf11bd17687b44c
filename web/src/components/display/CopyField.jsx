import {Text} from '@mantine/core';
import {useClipboard} from '@mantine/hooks';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../buttons/IconButton.jsx';
import classes from './CopyField.module.css';

export function CopyField({label, value, isLarge = false}) {
  const {t} = useTranslation();
  const {copy, copied} = useClipboard();
  return (
    <div className={classes.field} role="group" aria-label={label}>
      <div className={classes.texts}>
        <Text variant="caption" c="dimmed">
          {label}
        </Text>
        <code className={classes.value} data-large={isLarge || undefined}>
          {value}
        </code>
      </div>
      <IconButton
        icon={copied ? 'check' : 'content-copy'}
        color={copied ? 'success' : 'primary'}
        label={copied ? t('common.copied') : t('common.copy')}
        aria-live="polite"
        onClick={() => copy(value)}
      />
    </div>
  );
}
