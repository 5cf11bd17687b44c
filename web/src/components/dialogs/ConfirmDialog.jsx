import {Button, Text} from '@mantine/core';
import {useTranslation} from 'react-i18next';
import {Notice} from '../states/Notice.jsx';
import {Dialog} from './Dialog.jsx';
import {DialogActions} from './DialogActions.jsx';

// Above Mantine's modals (200), since a confirmation can open over a form dialog.
const Z_INDEX = 250;

/** `confirmation` is the result of `useConfirmation`. */
export function ConfirmDialog({confirmation, children}) {
  const {t} = useTranslation();
  const {isOpen, close, title, message, errorText} = confirmation;
  return (
    <Dialog isOpen={isOpen} onClose={close} title={title} size="28rem" zIndex={Z_INDEX}>
      {message && <Text c="dimmed">{message}</Text>}
      {children}
      {errorText && <Notice tone="danger" message={errorText} />}
      <DialogActions>
        <Button variant="default" data-autofocus onClick={close}>
          {confirmation.cancelLabel ?? t('common.cancel')}
        </Button>
        <Button
          color={confirmation.isDestructive ? 'danger' : 'primary'}
          loading={confirmation.isRunning}
          onClick={() => confirmation.confirm()}
        >
          {confirmation.confirmLabel}
        </Button>
      </DialogActions>
    </Dialog>
  );
}
