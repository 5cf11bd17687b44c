import {useKioskDetails} from '@portico/client/kiosk';
import {useTranslation} from 'react-i18next';
import {usePageTitle} from '../../../components/index.js';
import {getToneStyle} from '../../../theme/cssVariables.js';
import classes from './KioskFrame.module.css';

/** With a `tone`, the frame is filled with that colour. */
export function KioskFrame({tone, leading, trailing, footer, children}) {
  const {t} = useTranslation();
  const {title, time} = useKioskDetails();
  usePageTitle(t('kiosk.title'));
  return (
    <div className={classes.frame} data-filled={tone} style={tone && getToneStyle(tone)}>
      <header className={classes.header}>
        {leading}
        <span className={classes.title}>{title}</span>
        <time>{time}</time>
        {trailing}
      </header>
      <main className={classes.main}>{children}</main>
      <footer className={classes.footer}>{footer}</footer>
    </div>
  );
}
