import {useToast} from '../services/index.js';
import {useTask} from './useTask.js';

/** The `{run, isRunning}` of a button that acts at once. A failure shows as a toast. */
export function useAction(action, {successMessage} = {}) {
  const {showError} = useToast();
  return useTask(action, {successMessage, onError: showError});
}
