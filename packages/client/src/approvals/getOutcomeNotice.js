import {i18n} from '../i18n/index.js';

const OUTCOME_TONES = {approved: 'success', rejected: 'danger', withdrawn: 'neutral'};

/** Says why the viewer has nothing to decide. */
export function getOutcomeNotice({status, level}) {
  if (status === 'pending') {
    return {tone: 'primary', message: i18n.t('approvals.detail.atOtherLevel', {level})};
  }
  return {tone: OUTCOME_TONES[status], message: i18n.t(`approvals.detail.outcomes.${status}`)};
}
