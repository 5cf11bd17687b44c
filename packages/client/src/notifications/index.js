export {useNotificationInbox} from './useNotificationInbox.js';
export {useNotificationOpening} from './useNotificationOpening.js';
export {useNotificationPermission} from './useNotificationPermission.js';
export {useUnreadCount} from './useUnreadCount.js';
