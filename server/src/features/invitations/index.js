import {jobs} from './jobs.js';
import {deleteInvitationsTo, hasInvitedAnyone, listInvitationsTo} from './queries.js';
import {routes} from './routes.js';

export const invitationsFeature = {
  routes,
  jobs,
  constraintErrors: {
    invitations_email_key: 'ALREADY_INVITED',
    invitations_employee_number_key: 'EMPLOYEE_NUMBER_TAKEN',
  },
  describePerson: async (_context, db, {kind, email}) => ({
    invitations: kind === 'employee' ? [] : await listInvitationsTo(db, email),
  }),
  describeSetup: async (_context, db, orgId) => ({hasEmployee: await hasInvitedAnyone(db, orgId)}),
  erasePersonalData: (_context, db, person) => deleteInvitationsTo(db, person.email),
};
