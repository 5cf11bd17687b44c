import {approvalSubject} from './approvalSubject.js';
import {describeRegularisation} from './describeRegularisation.js';
import {listAllRegularisations} from './queries.js';
import {routes} from './routes.js';

export const regularisationsFeature = {
  routes,
  approvalSubject,
  exportPersonalData: async (_context, db, person) => ({
    regularisations: (await listAllRegularisations(db, person.id)).map(describeRegularisation),
  }),
};
