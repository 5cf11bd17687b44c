import {ClientError} from '@portico/client/api';
import {addTranslations, i18n} from '@portico/client/i18n';
import {STORAGE_KEYS} from '@portico/client/storage';

const SIGN_IN_LOADERS = {
  en: () => import('@portico/client/i18n/en/signIn'),
  es: () => import('@portico/client/i18n/es/signIn'),
};
const FULL_LOADERS = {
  en: () => import('@portico/client/i18n/en'),
  es: () => import('@portico/client/i18n/es'),
};

let loaders = localStorage.getItem(STORAGE_KEYS.credentials) ? FULL_LOADERS : SIGN_IN_LOADERS;

/** Loads only the sign-in page's texts until `loadAllTranslations` is called. */
export async function loadTranslations(language) {
  try {
    const {translations} = await loaders[language]();
    return translations;
  } catch {
    throw new ClientError('NO_CONNECTION');
  }
}

export async function loadAllTranslations() {
  loaders = FULL_LOADERS;
  const {language} = i18n;
  addTranslations(language, await loadTranslations(language));
}
