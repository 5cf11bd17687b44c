import {MAX_REVIEW_COMMENT_LENGTH} from '@portico/domain/govIds';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ButtonRow,
  ConfirmSheet,
  FormError,
  SubmitButton,
  TextField,
} from '../../components/index.js';
import {useDisclosure} from '../../hooks/useDisclosure.js';

export function IdReviewButtons({verificationForm, rejectionForm}) {
  const {t} = useTranslation();
  const sheet = useDisclosure();

  return (
    <>
      <FormError form={verificationForm} />
      <ButtonRow>
        <Button
          label={t('govId.review.reject')}
          variant="outlined"
          tone="danger"
          onPress={sheet.open}
        />
        <SubmitButton form={verificationForm} label={t('govId.review.verify')} />
      </ButtonRow>
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('govId.review.rejectTitle')}
        confirmLabel={t('govId.review.confirmReject')}
        onConfirm={rejectionForm.submit}
        isLoading={rejectionForm.isSubmitting}
        errorText={rejectionForm.errorText}
      >
        <TextField
          form={rejectionForm}
          name="comment"
          label={t('govId.review.rejectReason')}
          hint={t('govId.review.rejectHint')}
          maxLength={MAX_REVIEW_COMMENT_LENGTH}
          multiline
        />
      </ConfirmSheet>
    </>
  );
}
