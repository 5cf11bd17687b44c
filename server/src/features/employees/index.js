import {countActiveEmployees, hasActiveReports} from './queries.js';
import {routes} from './routes.js';

export const employeesFeature = {
  routes,
  constraintErrors: {people_employee_number_key: 'EMPLOYEE_NUMBER_TAKEN'},
  describePerson: async (_context, db, person) => ({
    hasReports: await hasActiveReports(db, person.id),
  }),
  describeSetup: async (_context, db, orgId) => ({
    activeEmployeeCount: await countActiveEmployees(db, orgId),
  }),
};
