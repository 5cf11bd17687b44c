import {deletePendingDeliveriesMentioning} from './deliveryQueries.js';
import {jobs} from './jobs.js';
import {routes} from './routes.js';

export const webhooksFeature = {
  routes,
  jobs,
  erasePersonalData: (_context, db, person) => deletePendingDeliveriesMentioning(db, person.id),
};
