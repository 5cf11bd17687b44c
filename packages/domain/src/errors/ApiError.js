import {ERROR_STATUSES} from './errorStatuses.js';

/** An error with a catalogue code. `message` is technical English; clients translate `code`. */
export class ApiError extends Error {
  constructor(code, message, details = {}) {
    if (!(code in ERROR_STATUSES)) {
      throw new TypeError(`code must be in the error catalogue, received ${code}`);
    }
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = ERROR_STATUSES[code];
    this.details = details;
  }

  toJSON() {
    return {code: this.code, message: this.message, details: this.details};
  }
}
