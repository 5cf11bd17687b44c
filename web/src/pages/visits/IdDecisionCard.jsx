import {Group, Text} from '@mantine/core';
import {useDisclosure} from '@mantine/hooks';
import {MAX_REVIEW_COMMENT_LENGTH} from '@portico/domain/govIds';
import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  Card,
  DateField,
  Form,
  FormDialog,
  FormError,
  SubmitButton,
  TextAreaField,
} from '../../components/index.js';

export function IdDecisionCard({verificationForm, rejectionForm, needsExpiryDate}) {
  const {t} = useTranslation();
  const [isRejecting, rejecting] = useDisclosure();

  return (
    <Card>
      <Form form={verificationForm} gap="md">
        <Text c="dimmed">{t('govId.review.instruction')}</Text>
        {needsExpiryDate && (
          <DateField
            form={verificationForm}
            name="expiryDate"
            label={t('govId.expiryDate')}
            hint={t('govId.review.expiryHint')}
          />
        )}
        <FormError form={verificationForm} />
        <Group gap="md" grow>
          <ActionButton
            variant="default"
            c="danger"
            label={t('govId.review.reject')}
            onClick={rejecting.open}
          />
          <SubmitButton form={verificationForm} label={t('govId.review.verify')} />
        </Group>
      </Form>
      <FormDialog
        isOpen={isRejecting}
        onClose={rejecting.close}
        title={t('govId.review.rejectTitle')}
        form={rejectionForm}
        submitLabel={t('govId.review.confirmReject')}
        submitTone="danger"
      >
        <TextAreaField
          form={rejectionForm}
          name="comment"
          data-autofocus
          label={t('govId.review.rejectReason')}
          hint={t('govId.review.rejectHint')}
          maxLength={MAX_REVIEW_COMMENT_LENGTH}
        />
      </FormDialog>
    </Card>
  );
}
