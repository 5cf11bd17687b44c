import {manualCheckInSchema} from '@portico/domain/gate';
import {useTranslation} from 'react-i18next';
import {useForm} from '../forms/index.js';
import {useIsAdmin} from '../session/index.js';
import {gateApi} from './gateApi.js';

export function useManualCheckIn({id, status, isBlocked}) {
  const {t} = useTranslation();
  const [checkInManually] = gateApi.useCheckInManuallyMutation();
  return {
    isAvailable: useIsAdmin() && status === 'approved' && !isBlocked,
    form: useForm({
      schema: manualCheckInSchema,
      initialValues: {comment: ''},
      onSubmit: ({comment}) => checkInManually({id, comment}).unwrap(),
      successMessage: t('gate.manualCheckIn.success'),
    }),
  };
}
