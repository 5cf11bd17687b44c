export {activateLanguage, addTranslations, i18n} from './i18n.js';
export {useErrorText} from './useErrorText.js';
