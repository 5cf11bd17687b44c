import {anonymiseAuditEvents} from './queries.js';
import {routes} from './routes.js';

export const auditFeature = {
  routes,
  erasePersonalData: (_context, db, person) => anonymiseAuditEvents(db, person),
};
