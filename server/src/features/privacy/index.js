import {jobs} from './jobs.js';
import {deleteOpenRequest, findOpenRequest} from './queries.js';
import {routes} from './routes.js';

export const privacyFeature = {
  routes,
  jobs,
  constraintErrors: {deletion_requests_person_key: 'DELETION_ALREADY_REQUESTED'},
  describePerson: async (_context, db, person) => ({
    deletionRequest: await findOpenRequest(db, person.id),
  }),
  // Joining an organisation withdraws a request that was made as a visitor.
  onEmployeeJoined: (_context, db, person) => deleteOpenRequest(db, person.id),
};
