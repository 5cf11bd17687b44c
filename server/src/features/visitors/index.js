import {anonymiseBlocks} from './blockQueries.js';
import {routes} from './routes.js';

export const visitorsFeature = {
  routes,
  constraintErrors: {visitor_blocks_visitor_key: 'VISITOR_ALREADY_BLOCKED'},
  erasePersonalData: (_context, db, person) => anonymiseBlocks(db, person.id),
};
