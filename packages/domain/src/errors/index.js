export {ApiError} from './ApiError.js';
export {ERROR_STATUSES} from './errorStatuses.js';
