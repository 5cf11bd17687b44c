import {useDispatch, useSelector} from 'react-redux';
import {selectQueueItems} from './offlineSlice.js';
import {removeQueueItem, submitItem} from './queueThunks.js';

/**
 * Connects a form to the queue. `submit({values, photo})` resolves to `{isQueued}` and replaces
 * the refused item that the form was opened with, if any.
 */
export function useQueueSubmission(kind, refusedItemId) {
  const dispatch = useDispatch();
  const refusedItem = useSelector(selectQueueItems).find(item => item.id === refusedItemId);

  async function submit(content) {
    const result = await dispatch(submitItem({kind, ...content}));
    if (refusedItem) await dispatch(removeQueueItem(refusedItem.id));
    return result;
  }

  return {refusedItem, submit};
}
