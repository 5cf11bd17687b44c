import {publishApprovalChange} from '../approvals/assignmentService.js';
import {findLatestApproval} from '../approvals/queries.js';
import {notifyPeople} from '../notifications/service.js';
import {buildHostNotification, buildVisitorNotification} from './notifications.js';
import {listUpcomingVisits} from './queries.js';
import {VISIT_EMAIL_JOB} from './visitEmail.js';

export function publishVisitChange({realtime}, db, {orgId, visitorId, hostId}) {
  realtime.publishChange(db, {topics: ['Visits'], personIds: [visitorId, hostId]});
  realtime.publishChange(db, {topics: ['Visits', 'Gate', 'GovIds'], orgId});
}

/** Refreshes every screen that shows the visitor's ID or block beside one of their visits. */
export async function publishVisitorChange(context, db, visitorId) {
  for (const visit of await listUpcomingVisits(db, {visitorId}, context.clock.now())) {
    const approval = await findLatestApproval(db, {subject: 'visit', subjectId: visit.id});
    await publishApprovalChange(context, db, approval);
    publishVisitChange(context, db, visit);
  }
}

/** Confirms an outcome that the visitor caused. `outcome` is a key of OUTCOME_TEXTS. */
export async function emailVisitor({jobs}, db, visit, outcome) {
  await jobs.enqueue(db, VISIT_EMAIL_JOB, [{visitId: visit.id, status: visit.status, outcome}]);
}

/** Reports an outcome that someone else caused, by email and in the visitor's inbox. */
export async function notifyVisitor(context, db, visit, outcome) {
  await emailVisitor(context, db, visit, outcome);
  await notifyPeople(context, db, [visit.visitorId], buildVisitorNotification(visit, outcome));
}

/** The visit is deleted before a job could read it, so the notification's own text is emailed. */
export async function notifyVisitorOfClosure(context, db, visit) {
  await notifyPeople(context, db, [visit.visitorId], {
    ...buildVisitorNotification(visit, 'cancelled'),
    target: null,
    hasOwnEmail: false,
  });
}

/** Tells the host of an outcome, unless the host caused it. */
export async function notifyHost(context, db, visit, outcome) {
  if (context.actor?.id === visit.hostId) return;
  await notifyPeople(context, db, [visit.hostId], buildHostNotification(visit, outcome));
}
