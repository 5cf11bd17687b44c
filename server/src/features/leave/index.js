import {approvalSubject} from './approvalSubject.js';
import {createDefaultLeaveTypes} from './leaveTypeService.js';
import {policyRoutes} from './policyRoutes.js';
import {listAllLeaveRequests} from './queries.js';
import {routes} from './routes.js';
import {cancelPendingLeave} from './service.js';

export const leaveFeature = {
  routes: [routes, policyRoutes],
  approvalSubject,
  constraintErrors: {
    holidays_date_key: 'HOLIDAY_DATE_TAKEN',
    leave_requests_overlap_exclusion: 'LEAVE_OVERLAP',
    leave_types_name_key: 'LEAVE_TYPE_NAME_TAKEN',
  },
  onOrganisationCreated: createDefaultLeaveTypes,
  onEmployeeDeactivated: cancelPendingLeave,
  exportPersonalData: async (_context, db, person) => ({
    leaveRequests: await listAllLeaveRequests(db, person.id),
  }),
};
