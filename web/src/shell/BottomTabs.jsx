import {Drawer, useMatches} from '@mantine/core';
import {useDisclosure} from '@mantine/hooks';
import {useTranslation} from 'react-i18next';
import {Link} from 'react-router';
import {Icon} from '../components/index.js';
import classes from './BottomTabs.module.css';
import {CornerBadge} from './CornerBadge.jsx';
import {Sidebar} from './Sidebar.jsx';
import {useMenu} from './useMenu.js';

/** The navigation of a narrow window. More opens the whole sidebar in a drawer. */
export function BottomTabs() {
  const {t} = useTranslation();
  const {tabs} = useMenu();
  const [isDrawerOpen, drawer] = useDisclosure();
  const isNarrow = useMatches({base: true, md: false});

  return (
    <nav className={classes.tabs} aria-label={t('navigation.main')}>
      {tabs.map(({name, icon, label, path, count, isCurrent}) => (
        <Link
          key={name}
          to={path}
          className={classes.tab}
          aria-current={isCurrent ? 'page' : undefined}
          aria-label={count > 0 ? t('navigation.labelWithCount', {label, count}) : undefined}
        >
          <CornerBadge count={count}>
            <Icon name={icon} size={24} />
          </CornerBadge>
          {label}
        </Link>
      ))}
      <button
        type="button"
        className={classes.tab}
        aria-haspopup="dialog"
        aria-current={tabs.some(tab => tab.isCurrent) ? undefined : 'true'}
        onClick={drawer.open}
      >
        <Icon name="view-grid-outline" size={24} />
        {t('navigation.screens.More')}
      </button>
      <Drawer.Root
        opened={isDrawerOpen && isNarrow}
        onClose={drawer.close}
        position="right"
        size="19rem"
      >
        <Drawer.Overlay />
        <Drawer.Content classNames={{content: classes.drawer}}>
          <Drawer.Header role="presentation" pl="xl">
            <Drawer.Title className={classes.drawerTitle}>{t('navigation.menu')}</Drawer.Title>
            <Drawer.CloseButton size="xl" iconSize={22} aria-label={t('common.close')} />
          </Drawer.Header>
          <Sidebar onNavigate={drawer.close} />
        </Drawer.Content>
      </Drawer.Root>
    </nav>
  );
}
