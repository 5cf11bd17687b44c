import {useUnreadCount} from '@portico/client/notifications';
import {useTranslation} from 'react-i18next';
import {Link} from 'react-router';
import {IconButton, Logo} from '../components/index.js';
import {getPath} from '../routing/getPath.js';
import classes from './BrandBar.module.css';
import {CornerBadge} from './CornerBadge.jsx';

export function BrandBar() {
  const {t} = useTranslation();
  const unreadCount = useUnreadCount();
  const bellLabel =
    unreadCount > 0
      ? t('navigation.unreadNotifications', {count: unreadCount})
      : t('navigation.screens.Notifications');
  return (
    <div className={classes.bar}>
      <Link to="/" className={classes.homeLink}>
        <Logo hasName />
      </Link>
      <CornerBadge count={unreadCount}>
        <IconButton icon="bell-outline" label={bellLabel} to={getPath('Notifications')} />
      </CornerBadge>
    </div>
  );
}
