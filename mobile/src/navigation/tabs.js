export const TABS_ROUTE_NAME = 'Tabs';

/** The screens that are tabs, in their order in the bar. */
export const TABS = [
  {name: 'Home', icon: 'home-variant-outline', selectedIcon: 'home-variant'},
  {name: 'Attendance', icon: 'clock-check-outline', selectedIcon: 'clock-check'},
  {name: 'Leave', icon: 'calendar-month-outline', selectedIcon: 'calendar-month'},
  {name: 'Approvals', icon: 'check-decagram-outline', selectedIcon: 'check-decagram'},
  {name: 'Visits', icon: 'badge-account-outline', selectedIcon: 'badge-account'},
  {name: 'VisitorProfile', icon: 'account-outline', selectedIcon: 'account'},
  {name: 'More', icon: 'view-grid-outline', selectedIcon: 'view-grid'},
];

export function isTab(screenName) {
  return TABS.some(tab => tab.name === screenName);
}
