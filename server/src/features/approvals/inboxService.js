import {assertApprovalVisible, canDecide, describeProgress} from '@portico/domain/approvals';
import {assertFound} from '../../platform/database/assertFound.js';
import {readPortrait} from '../faces/enrolledFace.js';
import {findPerson} from '../people/queries.js';
import {countPendingBySubject, selectDecidedPage, selectPendingPage} from './inboxQueries.js';
import {findLatestApproval, listSteps} from './queries.js';
import {getSubjectHandler} from './subjects.js';

export async function getLatestApproval(db, orgId, request) {
  const approval = await findLatestApproval(db, request);
  return assertFound(approval?.orgId === orgId ? approval : null, `${request.subject} request`);
}

async function addSummaries(context, items) {
  const summariesById = new Map();
  for (const subject of new Set(items.map(item => item.subject))) {
    const subjectIds = items.filter(item => item.subject === subject).map(item => item.subjectId);
    const handler = getSubjectHandler(context, subject);
    const summaries = await handler.listSummaries(context, context.database, subjectIds);
    summaries.forEach(summary => summariesById.set(summary.id, summary));
  }
  return items.map(item => ({...item, summary: summariesById.get(item.subjectId)}));
}

export async function listApprovals(context, query) {
  const selectPage = query.view === 'pending' ? selectPendingPage : selectDecidedPage;
  const page = await selectPage(context.database, context.actor.id, query);
  return {...page, items: await addSummaries(context, page.items)};
}

export function countPendingApprovals({database, actor}) {
  return countPendingBySubject(database, actor.id);
}

// A visit's detail decides for itself what the organisation may see of the visitor.
async function describeRequester(context, {requesterId, subject}) {
  if (subject === 'visit') return null;
  const {id, name, employeeNumber} = await findPerson(context.database, requesterId);
  return {id, name, employeeNumber, portrait: await readPortrait(context, context.database, id)};
}

export async function getApprovalDetail(context, request) {
  const {database, actor} = context;
  const approval = await getLatestApproval(database, actor.orgId, request);
  const steps = await listSteps(database, request);
  assertApprovalVisible(steps, actor);
  const handler = getSubjectHandler(context, request.subject);
  return {
    ...request,
    submittedAt: approval.submittedAt,
    canDecide: canDecide(steps, actor.id),
    requester: await describeRequester(context, approval),
    request: await handler.getDetail(context, database, request.subjectId),
    progress: describeProgress(approval, steps, actor),
  };
}
