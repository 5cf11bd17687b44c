import pino from 'pino';

// Database and SMTP errors carry row values and addresses in their other properties.
function serializeError({name, code, message, stack}) {
  return {name, code, message, stack};
}

export const LOG_SERIALIZERS = {
  err: serializeError,
  // Headers hold tokens, and query strings hold names and coordinates.
  req: ({id, method, originalUrl}) => ({id, method, path: originalUrl.split('?')[0]}),
  res: ({statusCode}) => ({statusCode}),
};

export function createLogger(level, destination) {
  return pino({level, serializers: {err: serializeError}}, destination);
}
