import {i18n} from '../i18n/index.js';

const STATUS_TONES = {
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
  cancelled: 'neutral',
};

export function getRequestStatusChip({status, level}) {
  const label =
    status === 'pending' && level > 1
      ? i18n.t('approvals.pendingAtLevel', {level})
      : i18n.t(`approvals.statuses.${status}`);
  return {label, tone: STATUS_TONES[status]};
}
