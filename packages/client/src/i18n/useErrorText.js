import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

/** Returns `getErrorText(error)`: the translation of `error.code`, filled from `error.details`. */
export function useErrorText() {
  const {t} = useTranslation();
  return useCallback(
    error =>
      t([`errors.${error?.code}`, 'errors.UNKNOWN'], {
        replace: error?.details,
        count: error?.details?.count,
      }),
    [t],
  );
}
