import {ApiError} from '@portico/domain/errors';
import {isUuid, validateInput} from '@portico/domain/validation';

const MAX_NESTING_DEPTH = 6;
const MAX_ENTRY_COUNT = 1000;

/** Refuses input that schema validation or PostgreSQL would fail on, or spend unbounded time on. */
function assertWellFormed(value, depth = 0) {
  if (typeof value === 'string' && (value.includes('\0') || !value.isWellFormed())) {
    throw new ApiError('MALFORMED_REQUEST', 'strings must be valid Unicode without NUL');
  }
  if (typeof value !== 'object' || value === null) return;
  if (depth >= MAX_NESTING_DEPTH) {
    throw new ApiError('MALFORMED_REQUEST', `nesting depth must be at most ${MAX_NESTING_DEPTH}`);
  }
  const entries = Object.entries(value);
  if (
    entries.length > MAX_ENTRY_COUNT ||
    (Array.isArray(value) && value.length > MAX_ENTRY_COUNT)
  ) {
    throw new ApiError('MALFORMED_REQUEST', `entry count must be at most ${MAX_ENTRY_COUNT}`);
  }
  for (const [key, child] of entries) {
    if (key in Object.prototype) {
      throw new ApiError('MALFORMED_REQUEST', `${key} is not a valid field name`);
    }
    assertWellFormed(child, depth + 1);
  }
}

/** Middleware that follows each body parser. */
export function rejectMalformedBody(request, _response, next) {
  assertWellFormed(request.body);
  next();
}

export function readBody(request, schema) {
  return validateInput(schema, request.body);
}

export function readQuery(request, schema) {
  assertWellFormed(request.query);
  return validateInput(schema, {...request.query});
}

export function readParams(request, schema) {
  assertWellFormed(request.params);
  return validateInput(schema, {...request.params});
}

/** Returns a UUID path parameter. Any other value identifies no record. */
export function readId(request, name = 'id') {
  const id = request.params[name].toLowerCase();
  if (!isUuid(id)) throw new ApiError('NOT_FOUND', `${name} must be a UUID`);
  return id;
}
