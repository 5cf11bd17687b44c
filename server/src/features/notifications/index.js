import {jobs} from './jobs.js';
import {deleteNotificationsMentioning, selectAllNotifications} from './queries.js';
import {routes} from './routes.js';

export const notificationsFeature = {
  routes,
  jobs,
  exportPersonalData: async (_context, db, person) => ({
    notifications: await selectAllNotifications(db, person),
  }),
  erasePersonalData: (_context, db, person) => deleteNotificationsMentioning(db, person.id),
};
