import {ClientError} from '@portico/client/api';

const LOADERS = {
  en: () => import('@portico/client/i18n/en'),
  es: () => import('@portico/client/i18n/es'),
};

export async function loadTranslations(language) {
  try {
    const {translations} = await LOADERS[language]();
    return translations;
  } catch {
    throw new ClientError('NO_CONNECTION');
  }
}
