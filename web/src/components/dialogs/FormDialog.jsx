import {Button, Stack} from '@mantine/core';
import {useDiscardConfirmation} from '@portico/client/forms';
import {useTranslation} from 'react-i18next';
import {Form} from '../forms/Form.jsx';
import {FormError} from '../forms/FormError.jsx';
import {SubmitButton} from '../forms/SubmitButton.jsx';
import {ConfirmDialog} from './ConfirmDialog.jsx';
import {Dialog} from './Dialog.jsx';
import {DialogActions} from './DialogActions.jsx';
import classes from './FormDialog.module.css';

/** Closes and resets `form` after a successful submit, and asks before discarding typed text. */
export function FormDialog({
  isOpen,
  onClose,
  title,
  form,
  submitLabel,
  submitTone,
  size,
  children,
}) {
  const {t} = useTranslation();

  function closeAndReset() {
    onClose();
    form.reset();
  }

  const discard = useDiscardConfirmation(closeAndReset);

  function requestClose() {
    if (form.isSubmitting) return;
    if (form.isDirty) discard.open();
    else closeAndReset();
  }

  return (
    <>
      <Dialog
        isOpen={isOpen}
        onClose={requestClose}
        title={title}
        size={size}
        closeOnEscape={!discard.isOpen}
        trapFocus={!discard.isOpen}
      >
        <Form form={form} onSuccess={closeAndReset}>
          {children}
          <Stack gap="sm" className={classes.footer}>
            <FormError form={form} />
            <DialogActions>
              <Button variant="default" visibleFrom="xs" onClick={requestClose}>
                {t('common.cancel')}
              </Button>
              <SubmitButton form={form} label={submitLabel} color={submitTone} />
            </DialogActions>
          </Stack>
        </Form>
      </Dialog>
      {/* Mounted late, or the Escape key press that opens it would also close it. */}
      {discard.isOpen && <ConfirmDialog confirmation={discard} />}
    </>
  );
}
