import {useEffect, useRef, useState} from 'react';
import {Icon} from '../components/index.js';
import classes from './Sidebar.module.css';
import {SidebarLinks} from './SidebarLinks.jsx';

/** Open while it holds the current page, unless the person has toggled it. */
export function SidebarGroup({section, icon, onNavigate}) {
  const [chosenState, setChosenState] = useState(null);
  const linksRef = useRef(null);
  const isOpen = chosenState ?? section.items.some(item => item.isCurrent);

  useEffect(() => {
    if (isOpen) linksRef.current.scrollIntoView({block: 'nearest'});
  }, [isOpen]);

  return (
    <>
      <button
        type="button"
        className={classes.item}
        aria-expanded={isOpen}
        onClick={() => setChosenState(!isOpen)}
      >
        <Icon name={icon} size={22} />
        <span className={classes.itemLabel}>{section.title}</span>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} />
      </button>
      <div ref={linksRef} className={classes.group} hidden={!isOpen}>
        <SidebarLinks items={section.items} onNavigate={onNavigate} />
      </div>
    </>
  );
}
