import {publishVisitorChange} from './visitEvents.js';
import {approvalSubject} from './approvalSubject.js';
import {cancelUpcomingVisits} from './cancellation.js';
import {jobs} from './jobs.js';
import {erasePersonalData, exportPersonalData} from './personalData.js';
import {hasBookedVisit} from './queries.js';
import {revokeApprovals} from './revokeApprovals.js';
import {routes} from './routes.js';

function cancelOwnVisits(context, db, person) {
  return cancelUpcomingVisits(context, db, {visitorId: person.id}, 'visitor');
}

/** An employee has no ID that a change of face could invalidate, so no QR code may outlive this. */
async function endVisitorAccess(context, db, person) {
  await cancelOwnVisits(context, db, person);
  await revokeApprovals(context, db, person);
}

export const visitsFeature = {
  routes,
  jobs,
  approvalSubject,
  describePerson: async (_context, db, person) => ({
    hasBookedVisit: person.kind === 'visitor' && (await hasBookedVisit(db, person.id)),
  }),
  onVisitorIdentityChanged: revokeApprovals,
  onGovIdReviewed: (context, db, visitor) => publishVisitorChange(context, db, visitor.id),
  onEmployeeJoined: endVisitorAccess,
  onEmployeeDeactivated: (context, db, person) =>
    cancelUpcomingVisits(context, db, {hostId: person.id}, 'host_unavailable'),
  onOrganisationClosing: (context, db, lastMember) =>
    cancelUpcomingVisits(context, db, {hostId: lastMember.id}, 'organisation_closed'),
  onSiteArchived: (context, db, site) =>
    cancelUpcomingVisits(context, db, {siteId: site.id}, 'site_unavailable'),
  onDeletionRequested: cancelOwnVisits,
  exportPersonalData,
  erasePersonalData,
};
