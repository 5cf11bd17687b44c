export {useSiteActions} from './useSiteActions.js';
export {useSiteForm} from './useSiteForm.js';
export {useSiteList} from './useSiteList.js';
export {useSiteOptions} from './useSiteOptions.js';
