import {useApprovalDecision} from '@portico/client/approvals';
import {useTranslation} from 'react-i18next';
import {
  BottomSheet,
  Button,
  ButtonRow,
  FormError,
  SubmitButton,
  TextField,
} from '../../components/index.js';
import {useDisclosure} from '../../hooks/useDisclosure.js';

export function DecisionButtons({detail}) {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const {canApprove, approval, rejectionForm} = useApprovalDecision(detail);

  return (
    <>
      <ButtonRow>
        <Button
          label={t('approvals.detail.reject')}
          variant="outlined"
          tone="danger"
          isDisabled={approval.isRunning}
          onPress={sheet.open}
        />
        <Button
          label={t('approvals.detail.approve')}
          isDisabled={!canApprove}
          isLoading={approval.isRunning}
          onPress={approval.run}
        />
      </ButtonRow>
      <BottomSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('approvals.detail.rejectTitle')}
        footer={
          <SubmitButton
            form={rejectionForm}
            label={t('approvals.detail.rejectSubmit')}
            tone="danger"
            onSubmitted={sheet.close}
          />
        }
      >
        <TextField
          form={rejectionForm}
          name="comment"
          label={t('approvals.detail.rejectReason')}
          hint={t('approvals.detail.rejectHint')}
          multiline
          autoFocus
        />
        <FormError form={rejectionForm} />
      </BottomSheet>
    </>
  );
}
