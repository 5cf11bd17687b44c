import {useState} from 'react';
import {useErrorText} from '../i18n/index.js';
import {useTask} from './useTask.js';

/**
 * The state of a confirmation dialog. `describe(subject)` returns its
 * `{title, message, confirmLabel}`. It stays open, with `errorText`, when `onConfirm` rejects.
 */
export function useConfirmation({describe, onConfirm, successMessage, isDestructive = true}) {
  const getErrorText = useErrorText();
  const [isOpen, setIsOpen] = useState(false);
  // Kept after closing, so that the texts stay during the dialog's exit animation.
  const [request, setRequest] = useState(null);
  const [error, setError] = useState(null);
  const task = useTask(onConfirm, {successMessage, onError: setError});

  function open(subject) {
    setRequest({subject, texts: describe(subject)});
    setError(null);
    setIsOpen(true);
  }

  async function confirm() {
    setError(null);
    const hasSucceeded = await task.run(request.subject);
    if (hasSucceeded) setIsOpen(false);
    return hasSucceeded;
  }

  return {
    isDestructive,
    ...request?.texts,
    isOpen,
    isRunning: task.isRunning,
    errorText: error ? getErrorText(error) : undefined,
    open,
    close: () => setIsOpen(false),
    confirm,
  };
}
