export {api} from './api.js';
export {REQUEST_TIMEOUT_MS} from './sendRequest.js';
export {CLIENT_ERROR_CODES, ClientError, createResponseError, isConnectionError} from './errors.js';
export {definePagedQuery} from './definePagedQuery.js';
export {useDownload} from './useDownload.js';
export {useLoadError} from './useLoadError.js';
export {usePagedList} from './usePagedList.js';
