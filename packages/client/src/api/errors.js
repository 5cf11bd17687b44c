const CONNECTION_ERROR_CODES = ['NO_CONNECTION', 'TIMEOUT'];

/** Codes that arise on the device. The server's are in the domain's error catalogue. */
export const CLIENT_ERROR_CODES = [
  ...CONNECTION_ERROR_CODES,
  'LOCATION_DENIED',
  'LOCATION_UNAVAILABLE',
  'SERVER_NOT_FOUND',
  'UNKNOWN',
];

// A reverse proxy sends these statuses with a body of its own.
const PROXY_ERROR_CODES = {
  413: 'PAYLOAD_TOO_LARGE',
  502: 'NO_CONNECTION',
  503: 'NO_CONNECTION',
  504: 'TIMEOUT',
};

/** A failure of a device adapter, with the same `code` and `details` as an API error. */
export class ClientError extends Error {
  constructor(code, details = {}) {
    super(code);
    this.name = 'ClientError';
    this.code = code;
    this.details = details;
  }
}

export function createResponseError(status, body) {
  return {
    status,
    code: body?.error?.code ?? PROXY_ERROR_CODES[status] ?? 'UNKNOWN',
    details: body?.error?.details ?? {},
  };
}

export function isConnectionError(error) {
  return CONNECTION_ERROR_CODES.includes(error?.code);
}
