import {Text} from '@mantine/core';
import {useHover} from '@mantine/hooks';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton, IconDisc} from '../components/index.js';
import classes from './Toast.module.css';

const SUCCESS_DURATION_MS = 4000;
const DEFAULT_DURATION_MS = 8000;
const TONE_ICONS = {success: 'check', danger: 'alert-circle-outline'};

export function Toast({id, tone, title, message, onHide}) {
  const {t} = useTranslation();
  const {ref, hovered} = useHover();

  useEffect(() => {
    if (hovered) return undefined;
    const timer = setTimeout(
      () => onHide(id),
      tone === 'success' ? SUCCESS_DURATION_MS : DEFAULT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [id, tone, hovered, onHide]);

  return (
    <div ref={ref} className={classes.toast} role="alert">
      <IconDisc icon={TONE_ICONS[tone] ?? 'bell-outline'} tone={tone} size={32} />
      <div className={classes.texts}>
        {title && <Text variant="label">{title}</Text>}
        <Text>{message}</Text>
      </div>
      <IconButton icon="close" label={t('common.dismiss')} onClick={() => onHide(id)} />
    </div>
  );
}
