import {DEFAULT_LANGUAGE, LANGUAGES} from '@portico/domain/accounts';
import {activateLanguage} from '../i18n/index.js';
import {selectPersonToken, sessionApi} from '../session/index.js';
import {readJson, STORAGE_KEYS, writeJson} from '../storage/index.js';
import {preferencesChanged, selectPreferences, THEMES} from './preferencesSlice.js';

function savePreferences(changes) {
  return async (dispatch, getState, {storage}) => {
    dispatch(preferencesChanged(changes));
    await writeJson(storage, STORAGE_KEYS.preferences, selectPreferences(getState()));
  };
}

export function restorePreferences() {
  return async (dispatch, _getState, {storage, device, loadTranslations}) => {
    const stored = await readJson(storage, STORAGE_KEYS.preferences).catch(() => null);
    const [deviceLanguage] = device.getLanguage().split('-');
    const language =
      [stored?.language, deviceLanguage].find(code => LANGUAGES.includes(code)) ?? DEFAULT_LANGUAGE;
    const theme = THEMES.includes(stored?.theme) ? stored.theme : 'system';
    dispatch(preferencesChanged({language, theme}));
    await activateLanguage(language, await loadTranslations(language));
  };
}

export function changeTheme(theme) {
  return savePreferences({theme});
}

export function changeLanguage(language) {
  return async (dispatch, getState, {loadTranslations}) => {
    await activateLanguage(language, await loadTranslations(language));
    await dispatch(savePreferences({language}));
    if (!selectPersonToken(getState())) return;
    // The server writes emails, notifications and audit descriptions in the person's language.
    await dispatch(sessionApi.endpoints.updatePreferences.initiate({language})).unwrap();
    dispatch(sessionApi.util.invalidateTags(['Notifications', 'Audit']));
  };
}
