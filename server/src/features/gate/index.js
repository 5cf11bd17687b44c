import {clearOverrideComments, selectVisitorGateEvents} from './queries.js';
import {routes} from './routes.js';

export const gateFeature = {
  routes,
  exportPersonalData: async (_context, db, person) => ({
    gateEvents: await selectVisitorGateEvents(db, person.id),
  }),
  async erasePersonalData(_context, db, person) {
    await clearOverrideComments(db, person.id);
  },
};
