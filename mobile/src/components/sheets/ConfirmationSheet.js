import {ConfirmSheet} from './ConfirmSheet.js';

/** Binds a ConfirmSheet to the result of useConfirmation. */
export function ConfirmationSheet({confirmation, children}) {
  return (
    <ConfirmSheet
      isOpen={confirmation.isOpen}
      onClose={confirmation.close}
      title={confirmation.title}
      message={confirmation.message}
      confirmLabel={confirmation.confirmLabel}
      onConfirm={confirmation.confirm}
      tone={confirmation.isDestructive ? 'danger' : 'primary'}
      isLoading={confirmation.isRunning}
      errorText={confirmation.errorText}
    >
      {children}
    </ConfirmSheet>
  );
}
