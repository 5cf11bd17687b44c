import {useRef, useState} from 'react';
import {useServices, useToast} from '../services/index.js';

/**
 * Runs an async function, never twice at once. `run` resolves to whether it succeeded.
 * `successMessage` is a text, or a function of the task's result.
 */
export function useTask(task, {successMessage, onError}) {
  const {crashReporter} = useServices();
  const {showSuccess} = useToast();
  const [isRunning, setIsRunning] = useState(false);
  // State changes only with the next render, which a double tap can precede.
  const isRunningRef = useRef(false);

  async function run(...args) {
    if (isRunningRef.current) return false;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      const result = await task(...args);
      const message =
        typeof successMessage === 'function' ? successMessage(result) : successMessage;
      if (message) showSuccess(message);
      return true;
    } catch (error) {
      // An Error without a code is a defect, not a refusal by the server or the device.
      if (error instanceof Error && !error.code) crashReporter.recordError(error);
      // The end of a session aborts its requests, and the sign-in screen says why.
      if (error.name !== 'AbortError') onError(error);
      return false;
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return {run, isRunning};
}
