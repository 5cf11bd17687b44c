import {usePendingApprovalCount} from '@portico/client/approvals';
import {getMenuSections, getTabs} from '@portico/client/navigation';
import {usePerson} from '@portico/client/session';
import {matchPath, useLocation} from 'react-router';
import {getPath} from '../routing/getPath.js';

/** The person's tabs and menu sections, each item with its `path`, `count` and `isCurrent`. */
export function useMenu() {
  const person = usePerson();
  const {pathname} = useLocation();
  const badgeCounts = {Approvals: usePendingApprovalCount()};
  const tabs = getTabs(person);
  const sections = getMenuSections(person);

  // The longest match wins: /admin/sites belongs to Sites, not to Overview at /admin.
  const [currentPath] = [...tabs, ...sections.flatMap(section => section.items)]
    .map(item => getPath(item.name))
    .filter(path => matchPath({path, end: path === '/'}, pathname))
    .sort((first, second) => second.length - first.length);

  function describeItem(item) {
    const path = getPath(item.name);
    return {
      ...item,
      path,
      count: badgeCounts[item.name],
      isCurrent: path === currentPath,
    };
  }

  return {
    tabs: tabs.map(describeItem),
    sections: sections.map(section => ({...section, items: section.items.map(describeItem)})),
  };
}
