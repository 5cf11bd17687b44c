export {ServicesContext, useServices} from './useServices.js';
export {useToast} from './useToast.js';
