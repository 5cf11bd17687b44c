export {useActivityDays} from './useActivityDays.js';
export {useActivityForm} from './useActivityForm.js';
export {useActivityPhoto} from './useActivityPhoto.js';
export {useTodayActivityCount} from './useTodayActivityCount.js';
