import {ApiError} from '@portico/domain/errors';

/** Returns row, or throws NOT_FOUND. Queries filter by orgId, so foreign records are not found. */
export function assertFound(row, recordName) {
  if (!row) throw new ApiError('NOT_FOUND', `${recordName} was not found`);
  return row;
}
