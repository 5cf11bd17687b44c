import {listActiveSites} from './queries.js';
import {routes} from './routes.js';

export const sitesFeature = {
  routes,
  constraintErrors: {sites_name_key: 'SITE_NAME_TAKEN'},
  describeSetup: async (_context, db, orgId) => ({
    hasSite: (await listActiveSites(db, orgId)).length > 0,
  }),
};
