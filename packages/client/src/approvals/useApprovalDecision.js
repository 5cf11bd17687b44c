import {decisionSchema} from '@portico/domain/approvals';
import {isOverdrawn} from '@portico/domain/leave';
import {canApproveVisit} from '@portico/domain/visits';
import {useTranslation} from 'react-i18next';
import {useAction, useForm} from '../forms/index.js';
import {approvalsApi} from './approvalsApi.js';

function isApprovable({subject, request, progress}) {
  if (subject === 'visit') return canApproveVisit(request);
  const isFinalLevel = progress.level === progress.steps.length;
  return !(subject === 'leave' && isFinalLevel && request.charges.some(isOverdrawn));
}

/** `detail` is the reply of getApproval. */
export function useApprovalDecision(detail) {
  const {t} = useTranslation();
  const [decideRequest] = approvalsApi.useDecideRequestMutation();
  const {subject, subjectId, progress} = detail;

  function sendDecision(decision) {
    const {level, approvalRound} = progress;
    return decideRequest({subject, subjectId, level, approvalRound, ...decision}).unwrap();
  }

  return {
    canApprove: isApprovable(detail),
    approval: useAction(() => sendDecision({decision: 'approved'}), {
      successMessage: ({status, level}) =>
        status === 'pending'
          ? t('approvals.detail.wasPassedOn', {level})
          : t('approvals.detail.wasApproved'),
    }),
    rejectionForm: useForm({
      schema: decisionSchema,
      initialValues: {decision: 'rejected', comment: ''},
      onSubmit: sendDecision,
      successMessage: t('approvals.detail.wasRejected'),
    }),
  };
}
