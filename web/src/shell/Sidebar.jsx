import {joinDetails} from '@portico/client/format';
import {usePerson} from '@portico/client/session';
import {useTranslation} from 'react-i18next';
import {Avatar, IconButton} from '../components/index.js';
import {getPath} from '../routing/getPath.js';
import classes from './Sidebar.module.css';
import {SidebarGroup} from './SidebarGroup.jsx';
import {SidebarLinks} from './SidebarLinks.jsx';
import {useMenu} from './useMenu.js';

// These sections collapse, so that an admin's sidebar fits a laptop screen.
const GROUP_ICONS = {
  gate: 'boom-gate-outline',
  organisation: 'tune-variant',
  data: 'database-outline',
};

export function Sidebar({className = '', onNavigate}) {
  const {t} = useTranslation();
  const person = usePerson();
  const {tabs, sections} = useMenu();
  const findSection = key => sections.find(section => section.key === key);
  const adminSection = findSection('admin');
  const mainItems = [...tabs, ...(findSection('work')?.items ?? [])];
  const {organisation} = person;

  return (
    <nav className={`${classes.sidebar} ${className}`} aria-label={t('navigation.menu')}>
      <div className={classes.scroller}>
        <SidebarLinks items={mainItems} onNavigate={onNavigate} />
        {adminSection && (
          <>
            <p className={classes.sectionTitle}>{adminSection.title}</p>
            <SidebarLinks items={adminSection.items} onNavigate={onNavigate} />
          </>
        )}
        {sections
          .filter(section => section.key in GROUP_ICONS)
          .map(section => (
            <SidebarGroup
              key={section.key}
              section={section}
              icon={GROUP_ICONS[section.key]}
              onNavigate={onNavigate}
            />
          ))}
      </div>
      <div className={classes.account}>
        <Avatar name={person.name} />
        <div className={classes.accountText}>
          <p className={classes.accountName}>{person.name}</p>
          <p className={classes.accountDetail}>
            {organisation ? joinDetails(organisation.name, organisation.code) : person.email}
          </p>
        </div>
        <IconButton
          icon="cog-outline"
          label={t('navigation.screens.Settings')}
          to={getPath('Settings')}
          onClick={onNavigate}
        />
      </div>
    </nav>
  );
}
