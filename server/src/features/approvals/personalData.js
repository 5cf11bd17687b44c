import {lockOrganisation} from '../organisations/queries.js';
import {reassignApprovals} from './assignmentService.js';
import {removePersonFromChains} from './chainQueries.js';
import {listDecisionsInvolving, removePersonFromSteps} from './queries.js';

export async function exportPersonalData(_context, db, person) {
  return {approvalDecisions: await listDecisionsInvolving(db, person.id)};
}

/** The person's own requests are deleted with their row; this clears their part in others'. */
export async function erasePersonalData(context, db, person) {
  if (!person.orgId) return;
  await lockOrganisation(db, person.orgId);
  await reassignApprovals(context, db, {...person, active: false});
  await removePersonFromChains(db, person);
  await removePersonFromSteps(db, person);
}
