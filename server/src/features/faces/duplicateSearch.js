import {findDuplicateFace} from '../../face/findDuplicateFace.js';
import {selectTemplateBatch} from './queries/enrolments.js';

// The event loop is blocked for one batch at a time: under 10 ms.
const BATCH_SIZE = 500;

/** The state of a search that has compared no template yet. */
export const INITIAL_SEARCH = {lastSequenceNumber: 0, duplicate: null};

function searchBatch({encryption}, template, rows, {duplicate}) {
  const candidates = rows.map(row => ({id: row.id, template: encryption.decrypt(row.template)}));
  const match = findDuplicateFace(template, candidates);
  const isBestMatch = match && match.matchScore > (duplicate?.matchScore ?? 0);
  return {
    lastSequenceNumber: rows.at(-1).sequenceNumber,
    duplicate: isBestMatch
      ? {enrolmentId: match.candidate.id, matchScore: match.matchScore}
      : duplicate,
  };
}

/**
 * Compares `template` with the organisation's enrolments that `previousSearch` has not covered.
 * Returns `{lastSequenceNumber, duplicate: {enrolmentId, matchScore} | null}`.
 */
export async function searchDuplicates(context, db, {orgId, template}, previousSearch) {
  let search = previousSearch;
  let rows;
  do {
    const afterSequenceNumber = search.lastSequenceNumber;
    rows = await selectTemplateBatch(db, {orgId, afterSequenceNumber, limit: BATCH_SIZE});
    if (rows.length > 0) search = searchBatch(context, template, rows, search);
  } while (rows.length === BATCH_SIZE);
  return search;
}
