import {useMemo} from 'react';
import {useErrorText} from '../i18n/index.js';
import {useServices} from './useServices.js';

export function useToast() {
  const {toast} = useServices();
  const getErrorText = useErrorText();
  return useMemo(
    () => ({
      showSuccess: message => toast.show({tone: 'success', message}),
      showError: error => toast.show({tone: 'danger', message: getErrorText(error)}),
    }),
    [toast, getErrorText],
  );
}
