import {ConfirmSheet} from './ConfirmSheet.js';

/** Binds a ConfirmSheet to the result of useConfirmation. */
export function ConfirmationSheet({confirmation, onConfirmed, children}) {
  async function confirmAction() {
    if (await confirmation.confirm()) onConfirmed?.();
  }

  return (
    <ConfirmSheet
      isOpen={confirmation.isOpen}
      onClose={confirmation.close}
      title={confirmation.title}
      message={confirmation.message}
      confirmLabel={confirmation.confirmLabel}
      cancelLabel={confirmation.cancelLabel}
      onConfirm={confirmAction}
      tone={confirmation.isDestructive ? 'danger' : 'primary'}
      isLoading={confirmation.isRunning}
      errorText={confirmation.errorText}
    >
      {children}
    </ConfirmSheet>
  );
}
