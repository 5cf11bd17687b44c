import {reassignApprovals} from './assignmentService.js';
import {hasEditedChain} from './chainQueries.js';
import {createDefaultChains} from './chainService.js';
import {jobs} from './jobs.js';
import {erasePersonalData, exportPersonalData} from './personalData.js';
import {routes} from './routes.js';

export const approvalsFeature = {
  routes,
  jobs,
  describeSetup: async (_context, db, orgId) => ({
    hasEditedApprovalChain: await hasEditedChain(db, orgId),
  }),
  onOrganisationCreated: createDefaultChains,
  onEmployeeJoined: reassignApprovals,
  onEmployeeUpdated: reassignApprovals,
  onEmployeeDeactivated: reassignApprovals,
  exportPersonalData,
  erasePersonalData,
};
