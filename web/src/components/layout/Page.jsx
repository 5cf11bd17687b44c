import {Text} from '@mantine/core';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../buttons/IconButton.jsx';
import classes from './Page.module.css';
import {usePageTitle} from './usePageTitle.js';

export function Page({title, subtitle, actions, backTo, isNarrow = false, children}) {
  const {t} = useTranslation();
  usePageTitle(title);
  return (
    <div className={classes.page} data-narrow={isNarrow || undefined}>
      <div className={classes.header}>
        <div className={classes.heading}>
          {backTo && (
            <IconButton icon="arrow-left" label={t('common.back')} to={backTo} variant="default" />
          )}
          <div className={classes.titles}>
            <h1 className={classes.title}>{title}</h1>
            {subtitle && (
              <Text component="div" c="dimmed">
                {subtitle}
              </Text>
            )}
          </div>
        </div>
        {actions && <div className={classes.actions}>{actions}</div>}
      </div>
      {children}
    </div>
  );
}
