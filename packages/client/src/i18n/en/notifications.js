export const notifications = {
  markAllRead: 'Mark all as read',
  unread: 'New',
  unreadCount_one: '{{count}} unread',
  unreadCount_other: '{{count}} unread',
  allRead: 'You’re all caught up',
  emptyTitle: 'No notifications yet',
  emptyMessage: 'Approvals, decisions and arrivals will appear here.',
  permission: {
    undetermined: 'Get an alert the moment something needs you.',
    denied: 'Alerts are turned off for Portico in your device’s settings.',
    deniedInBrowser:
      'This browser blocks alerts from Portico. Allow them in the site settings beside the address bar.',
    allow: 'Turn on alerts',
  },
};
