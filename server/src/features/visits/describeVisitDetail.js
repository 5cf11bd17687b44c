import {isAdmin} from '@portico/domain/accounts';
import {IDENTITY_VISIBILITY_DAYS} from '@portico/domain/visits';
import {addDuration} from '../../platform/time.js';
import {getApprovalProgress} from '../approvals/service.js';
import {readPortrait} from '../faces/enrolledFace.js';
import {checkVisitorId} from '../govIds/idStatus.js';
import {findPerson} from '../people/queries.js';
import {findBlockOfVisitor, isVisitorBlocked} from '../visitors/blockQueries.js';
import {describeVisit} from './describeVisit.js';

const WITHHELD_IDENTITY = {visitorPhone: null, portrait: null, isFaceEnrolled: null, idCheck: null};

/** These are the visitor's current details, to which an old visit must not give lasting access. */
async function describeIdentity(context, db, visit) {
  const visibleUntil = addDuration(visit.end, {days: IDENTITY_VISIBILITY_DAYS});
  if (context.clock.now() >= visibleUntil) return WITHHELD_IDENTITY;

  const visitor = await findPerson(db, visit.visitorId);
  // The face of a visitor who has since become an employee belongs to their employer's records.
  const portrait = visitor?.kind === 'visitor' ? await readPortrait(context, db, visitor.id) : null;
  return {
    visitorPhone: visitor?.phone ?? null,
    portrait,
    isFaceEnrolled: portrait !== null,
    idCheck: await checkVisitorId(context, db, visit),
  };
}

/** Adds what a host, an approver or an admin needs to know about the visitor. */
export async function describeVisitForStaff(context, db, visit) {
  const block = await findBlockOfVisitor(db, visit.orgId, visit.visitorId);
  return {
    ...describeVisit(context, visit),
    ...(await describeIdentity(context, db, visit)),
    isBlocked: block !== null,
    block: isAdmin(context.actor) ? block : null,
  };
}

async function describeVisitForVisitor(context, db, visit) {
  return {
    ...describeVisit(context, visit),
    idCheck: await checkVisitorId(context, db, visit),
    isEntryAvailable: !(await isVisitorBlocked(db, visit.orgId, visit.visitorId)),
  };
}

export async function describeVisitDetail(context, db, visit) {
  const isVisitor = context.actor.id === visit.visitorId;
  const describeForActor = isVisitor ? describeVisitForVisitor : describeVisitForStaff;
  return {
    ...(await describeForActor(context, db, visit)),
    progress: await getApprovalProgress(context, db, {subject: 'visit', subjectId: visit.id}),
  };
}
