import {Button} from '@mantine/core';
import {useDisclosure} from '@mantine/hooks';
import {useApprovalDecision} from '@portico/client/approvals';
import {MAX_DECISION_COMMENT_LENGTH} from '@portico/domain/approvals';
import {useTranslation} from 'react-i18next';
import {FormDialog, TextAreaField} from '../../components/index.js';
import classes from './ApprovalsPage.module.css';

export function DecisionBar({detail}) {
  const {t} = useTranslation();
  const [isRejecting, rejectionDialog] = useDisclosure();
  const {canApprove, approval, rejectionForm} = useApprovalDecision(detail);

  return (
    <div className={classes.decisionBar}>
      <Button
        variant="default"
        c="danger"
        disabled={approval.isRunning}
        onClick={rejectionDialog.open}
      >
        {t('approvals.detail.reject')}
      </Button>
      <Button disabled={!canApprove} loading={approval.isRunning} onClick={() => approval.run()}>
        {t('approvals.detail.approve')}
      </Button>
      <FormDialog
        isOpen={isRejecting}
        onClose={rejectionDialog.close}
        title={t('approvals.detail.rejectTitle')}
        form={rejectionForm}
        submitLabel={t('approvals.detail.rejectSubmit')}
        submitTone="danger"
      >
        <TextAreaField
          form={rejectionForm}
          name="comment"
          label={t('approvals.detail.rejectReason')}
          hint={t('approvals.detail.rejectHint')}
          maxLength={MAX_DECISION_COMMENT_LENGTH}
          data-autofocus
        />
      </FormDialog>
    </div>
  );
}
