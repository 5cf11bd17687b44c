import {Group, Loader, Stack, Text} from '@mantine/core';
import {useTranslation} from 'react-i18next';
import {Icon, StatusChip} from '../../../components/index.js';
import classes from './CaptureStage.module.css';

// Runs clockwise from the top.
const RING_PATH = 'M38 1 A37 49 0 0 1 38 99 A37 49 0 0 1 38 1';

/** Lays the oval, the hint and the checks over the camera preview in `children`. */
export function CaptureStage({guidance, notice, children}) {
  const {t} = useTranslation();
  const {title, message, progress, checks, isVerifying} = guidance;
  return (
    <div className={classes.stage}>
      {children}
      <Stack gap="xs" className={classes.hint}>
        <Group gap="sm" justify="center" wrap="nowrap">
          {isVerifying && <Loader size="xs" color="var(--portico-success)" aria-hidden />}
          {/* The message is not live: the photo count changes faster than it can be spoken. */}
          <Text variant="title" role="status">
            {title}
          </Text>
        </Group>
        <Text c="dimmed">{message}</Text>
        {notice && (
          <Text variant="label" c="warning" role="alert">
            {notice}
          </Text>
        )}
      </Stack>
      <div
        className={classes.oval}
        role="progressbar"
        aria-label={t('face.capture.progress')}
        aria-valuenow={Math.round(progress * 100)}
      >
        <svg className={classes.ring} viewBox="0 0 76 100" aria-hidden>
          <path className={classes.track} d={RING_PATH} />
          <path
            className={classes.progress}
            d={RING_PATH}
            pathLength={1}
            style={{strokeDashoffset: 1 - progress, opacity: progress > 0 ? 1 : 0}}
          />
        </svg>
      </div>
      <Stack justify="space-between" gap="md">
        <Group gap="sm" justify="center">
          {checks.map(({key, accessibilityLabel, ...chip}) => (
            <span key={key} role="img" aria-label={accessibilityLabel}>
              <StatusChip {...chip} />
            </span>
          ))}
        </Group>
        <Group gap="xs" justify="center" c="dimmed" wrap="nowrap">
          <Icon name="shield-lock-outline" size={16} />
          <Text variant="caption">{t('face.capture.encrypted')}</Text>
        </Group>
      </Stack>
    </div>
  );
}
