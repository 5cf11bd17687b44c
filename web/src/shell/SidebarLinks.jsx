import {useTranslation} from 'react-i18next';
import {Link} from 'react-router';
import {Icon} from '../components/index.js';
import classes from './Sidebar.module.css';

export function SidebarLinks({items, onNavigate}) {
  const {t} = useTranslation();
  return (
    <ul className={classes.list}>
      {items.map(({name, icon, label, path, count, isCurrent}) => (
        <li key={name}>
          <Link
            to={path}
            className={classes.item}
            aria-current={isCurrent ? 'page' : undefined}
            aria-label={count > 0 ? t('navigation.labelWithCount', {label, count}) : undefined}
            onClick={onNavigate}
          >
            <Icon name={icon} size={22} />
            <span className={classes.itemLabel}>{label}</span>
            {count > 0 && <span className={classes.count}>{count}</span>}
          </Link>
        </li>
      ))}
    </ul>
  );
}
