import {DEFAULT_LANGUAGE} from '@portico/domain/accounts';
import {createInstance} from 'i18next';
import moment from 'moment';
import 'moment/locale/es.js';
import {initReactI18next} from 'react-i18next';

// Loading a moment locale also activates it.
moment.locale(DEFAULT_LANGUAGE);

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: DEFAULT_LANGUAGE,
  fallbackLng: false,
  resources: {},
  initAsync: false,
  // React escapes text when it renders.
  interpolation: {escapeValue: false},
  react: {useSuspense: false},
});

export function addTranslations(language, translations) {
  i18n.addResourceBundle(language, 'translation', translations);
}

export async function activateLanguage(language, translations) {
  addTranslations(language, translations);
  moment.locale(language);
  await i18n.changeLanguage(language);
}
