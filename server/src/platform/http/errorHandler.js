import {ApiError} from '@portico/domain/errors';
import pg from 'pg';

const DATABASE_RETRY_AFTER_SECONDS = 2;
const DATA_EXCEPTION_CLASS = '22';
const CONFLICT_STATES = ['23503', '23505', '23P01'];
// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
const UNAVAILABLE_STATE_PATTERN = /^(08|53|57)/;
// pg reports these conditions without a code.
const CONNECTION_FAILURE_PATTERN =
  /Connection terminated|connection error|timeout exceeded when trying to connect/;
const SOCKET_ERROR_CODES = ['ECONNREFUSED', 'ECONNRESET', 'EPIPE'];

function createUnavailableError() {
  return new ApiError('SERVER_BUSY', 'the database is unavailable', {
    retryAfterSeconds: DATABASE_RETRY_AFTER_SECONDS,
  });
}

function translateDatabaseError({code, constraint}, constraintErrors) {
  if (constraint in constraintErrors || CONFLICT_STATES.includes(code)) {
    const errorCode = constraintErrors[constraint] ?? 'CONFLICT';
    return new ApiError(errorCode, `the request violates ${constraint}`);
  }
  if (code.startsWith(DATA_EXCEPTION_CLASS)) {
    return new ApiError('MALFORMED_REQUEST', `a value has an invalid format (SQLSTATE ${code})`);
  }
  return UNAVAILABLE_STATE_PATTERN.test(code) ? createUnavailableError() : null;
}

function translateError(error, constraintErrors) {
  if (error instanceof ApiError) return error;
  if (error instanceof pg.DatabaseError) return translateDatabaseError(error, constraintErrors);
  if (error.status === 413) {
    return new ApiError('PAYLOAD_TOO_LARGE', `body must be at most ${error.limit} bytes`);
  }
  if (error.status >= 400 && error.status < 500) {
    return new ApiError('MALFORMED_REQUEST', 'the URL or the JSON body cannot be parsed');
  }
  if (CONNECTION_FAILURE_PATTERN.test(error.message) || SOCKET_ERROR_CODES.includes(error.code)) {
    return createUnavailableError();
  }
  return null;
}

export function createErrorHandler({features, logger}) {
  const constraintErrors = Object.assign({}, ...features.map(feature => feature.constraintErrors));

  return function handleError(error, _request, response, _next) {
    const apiError =
      translateError(error, constraintErrors) ??
      new ApiError('INTERNAL_ERROR', 'the server failed to handle the request');
    if (apiError !== error && (apiError.status >= 500 || error instanceof pg.DatabaseError)) {
      logger[apiError.status >= 500 ? 'error' : 'warn']({err: error}, 'request failed');
    }
    // A streamed reply that fails must not look complete.
    if (response.headersSent) return response.destroy();
    const {retryAfterSeconds} = apiError.details;
    if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
    response.status(apiError.status).json({error: apiError});
  };
}
