import {assertFound} from '../../platform/database/assertFound.js';
import {decodeCursor, encodeCursor} from '../../platform/database/pagination.js';
import {findDatasetRecord, selectChangedRecords} from '../datasets/queries.js';

function buildScope({apiKey, clock}, datasetName) {
  return {datasetName, orgId: apiKey.orgId, currentTime: clock.now()};
}

/** Unlike a list's, this nextCursor stays valid at the end, for the caller's next poll. */
export async function listChanges(context, datasetName, {cursor, limit}) {
  const rows = await selectChangedRecords(context.database, buildScope(context, datasetName), {
    sortKey: decodeCursor(cursor, 2),
    limit: limit + 1,
  });
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  return {
    items,
    nextCursor: lastItem ? encodeCursor([lastItem.updatedAt, lastItem.id]) : (cursor ?? null),
    hasMore: rows.length > limit,
  };
}

export async function getEmployeeRecord(context, personId) {
  const scope = buildScope(context, 'employees');
  return assertFound(await findDatasetRecord(context.database, scope, personId), 'employee');
}
