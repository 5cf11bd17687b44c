import {AuditLogScreen} from './AuditLogScreen.js';
import {DeletionRequestsScreen} from './DeletionRequestsScreen.js';
import {ExportsScreen} from './ExportsScreen.js';

const audiences = ['admin'];

export const recordsScreens = [
  {name: 'Exports', component: ExportsScreen, audiences, path: 'admin/exports'},
  {name: 'AuditLog', component: AuditLogScreen, audiences, path: 'admin/audit'},
  {
    name: 'DeletionRequests',
    component: DeletionRequestsScreen,
    audiences,
    path: 'admin/deletion-requests',
  },
];
