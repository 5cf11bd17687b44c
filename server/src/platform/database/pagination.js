import {createFieldError} from '@portico/domain/validation';

export function encodeCursor(sortKey) {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

function parseCursor(cursor) {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    return null;
  }
}

/** Returns the sort key of the previous page's last row, or keyLength nulls for the first page. */
export function decodeCursor(cursor, keyLength) {
  if (!cursor) return Array(keyLength).fill(null);
  const sortKey = parseCursor(cursor);
  const isScalar = value => ['string', 'number'].includes(typeof value);
  if (!Array.isArray(sortKey) || sortKey.length !== keyLength || !sortKey.every(isScalar)) {
    throw createFieldError('cursor', 'typeError', 'cursor must be the nextCursor of this list');
  }
  return sortKey;
}

/** Builds a page from rows that were selected with `LIMIT limit + 1`. */
export function buildPage(rows, limit, getSortKey) {
  const items = rows.slice(0, limit);
  return {items, nextCursor: rows.length > limit ? encodeCursor(getSortKey(items.at(-1))) : null};
}
