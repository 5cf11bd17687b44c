import {useTranslation} from 'react-i18next';
import {useAction, useConfirmation} from '../forms/index.js';
import {leavePolicyApi} from './leavePolicyApi.js';

export function useLeaveTypeActions() {
  const {t} = useTranslation();
  const [removeLeaveType] = leavePolicyApi.useRemoveLeaveTypeMutation();
  const [restoreLeaveType] = leavePolicyApi.useRestoreLeaveTypeMutation();
  return {
    removal: useConfirmation({
      describe: ({name}) => ({
        title: t('leave.types.removeTitle', {name}),
        message: t('leave.types.removeMessage'),
        confirmLabel: t('leave.types.remove'),
      }),
      onConfirm: leaveType => removeLeaveType(leaveType.id).unwrap(),
      successMessage: ({archived}) =>
        archived ? t('leave.types.wasArchived') : t('leave.types.wasDeleted'),
    }),
    restoration: useAction(leaveType => restoreLeaveType(leaveType.id).unwrap(), {
      successMessage: t('leave.types.wasRestored'),
    }),
  };
}
