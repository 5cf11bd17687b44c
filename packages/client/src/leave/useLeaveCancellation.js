import {useTranslation} from 'react-i18next';
import {useConfirmation} from '../forms/index.js';
import {formatLeaveDates} from './formatLeave.js';
import {leaveApi} from './leaveApi.js';

export function useLeaveCancellation() {
  const {t} = useTranslation();
  const [cancelLeaveRequest] = leaveApi.useCancelLeaveRequestMutation();
  return useConfirmation({
    describe: request => ({
      title: t('leave.detail.cancelTitle'),
      message: t(`leave.detail.cancelMessages.${request.status}`, {
        dates: formatLeaveDates(request),
      }),
      confirmLabel: t('leave.detail.cancelConfirm'),
      cancelLabel: t('leave.detail.keep'),
    }),
    onConfirm: request => cancelLeaveRequest(request.id).unwrap(),
    successMessage: t('leave.detail.wasCancelled'),
  });
}
