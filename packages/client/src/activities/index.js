export {useActivityDays} from './useActivityDays.js';
export {useActivityForm} from './useActivityForm.js';
export {useActivityPhoto, useActivityThumbnail} from './useActivityPhoto.js';
export {useTodayActivityCount} from './useTodayActivityCount.js';
