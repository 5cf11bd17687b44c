export {useAppearanceSettings} from './useAppearanceSettings.js';
export {useNotificationCategories} from './useNotificationCategories.js';
export {useSignOutConfirmation} from './useSignOutConfirmation.js';
