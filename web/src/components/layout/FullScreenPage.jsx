import {useTranslation} from 'react-i18next';
import {getSchemeVariables} from '../../theme/cssVariables.js';
import {IconButton} from '../buttons/IconButton.jsx';
import classes from './FullScreenPage.module.css';
import {usePageTitle} from './usePageTitle.js';

// A camera view is dark and a visitor card is light, whatever the person's theme.
const VARIANT_STYLES = {dark: getSchemeVariables('dark'), brand: getSchemeVariables('light')};

/** A page without the sidebar, for capture, card and kiosk views. */
export function FullScreenPage({
  title,
  closeTo,
  onClose,
  trailing,
  footer,
  variant = 'plain',
  width = 480,
  isCentred = false,
  children,
}) {
  const {t} = useTranslation();
  usePageTitle(title);
  return (
    <main className={classes.page} data-variant={variant} style={VARIANT_STYLES[variant]}>
      <div className={classes.header}>
        <div>
          {(closeTo || onClose) && (
            <IconButton
              icon="close"
              label={t('common.close')}
              to={closeTo}
              onClick={onClose}
              variant="transparent"
              c="inherit"
            />
          )}
        </div>
        <h1 className={classes.title}>{title}</h1>
        <div className={classes.trailing}>{trailing}</div>
      </div>
      <div className={classes.body} data-centred={isCentred || undefined} style={{maxWidth: width}}>
        <div className={classes.content}>{children}</div>
        {footer && <div className={classes.footer}>{footer}</div>}
      </div>
    </main>
  );
}
