import {ApiError} from '@portico/domain/errors';

export function filterRecords(records, criteria) {
  return records.filter(record =>
    Object.entries(criteria).every(([field, value]) => record[field] === value),
  );
}

/** Returns the first record with the given field values, or throws NOT_FOUND. */
export function getRecord(records, criteria) {
  const [record] = filterRecords(records, criteria);
  if (!record) throw new ApiError('NOT_FOUND', `no record matches ${JSON.stringify(criteria)}`);
  return record;
}

export function buildSinglePage(items) {
  return {items, nextCursor: null};
}
