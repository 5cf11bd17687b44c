export {useAccountDeletion} from './useAccountDeletion.js';
export {useDeletionRequests} from './useDeletionRequests.js';
export {usePersonalDataDownload} from './usePersonalDataDownload.js';
