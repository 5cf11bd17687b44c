export const SOCKET_PATH = '/api/socket';

export const SOCKET_EVENTS = {
  /** Server to client, with the notification. */
  notification: 'notification',
  /** Client to server, with the id of a notification that it has shown. */
  notificationAck: 'notificationAck',
  /** Server to client, with the DATA_TOPICS whose data is stale. */
  dataChanged: 'dataChanged',
};

/** The server names these in `dataChanged` events; clients use them as cache tags. */
export const DATA_TOPICS = [
  'Activities',
  'ApprovalChains',
  'Approvals',
  'Attendance',
  'Audit',
  'Deletions',
  'Employees',
  'Gate',
  'GovIds',
  'Integrations',
  'Kiosks',
  'Leave',
  'Me',
  'Notifications',
  'Organisation',
  'Regularisations',
  'Security',
  'Sites',
  'Visits',
];
