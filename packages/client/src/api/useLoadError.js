import {useTranslation} from 'react-i18next';
import {useErrorText} from '../i18n/index.js';
import {isConnectionError} from './errors.js';

/** A retry would get the same reply. The code UNKNOWN means that a proxy replied, not the API. */
function isPermanentError(error) {
  return [403, 404].includes(error?.status) && error.code !== 'UNKNOWN';
}

/** The view model of a failed query. `content` is `{illustration, title, message}`. */
export function useLoadError(error) {
  const {t} = useTranslation();
  const getErrorText = useErrorText();
  const errorText = getErrorText(error);
  return {
    errorText,
    content: isConnectionError(error)
      ? {illustration: 'offline', title: errorText, message: t('common.offline.message')}
      : {illustration: 'error', title: t('common.loadFailed'), message: errorText},
    canRetry: !isPermanentError(error),
  };
}
