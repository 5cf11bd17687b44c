export {useApiKeyForm} from './useApiKeyForm.js';
export {useApiKeys} from './useApiKeys.js';
export {useWebhookDetail} from './useWebhookDetail.js';
export {useWebhookForm} from './useWebhookForm.js';
export {useWebhookList} from './useWebhookList.js';
