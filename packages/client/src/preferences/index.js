export {THEMES} from './preferencesSlice.js';
export {restorePreferences} from './preferencesThunks.js';
export {usePreferences} from './usePreferences.js';
