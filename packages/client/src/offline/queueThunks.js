import {v4 as createUuid} from 'uuid';
import {ClientError, isConnectionError} from '../api/index.js';
import {selectIsOnline} from '../network/index.js';
import {selectPerson} from '../session/index.js';
import {
  isWaiting,
  queueLoaded,
  selectIsSyncing,
  selectQueueItems,
  submittingItemChanged,
  syncFinished,
  syncStarted,
} from './offlineSlice.js';
import {queueApi} from './queueApi.js';

// The `queueStorage` service is `{listItems(), saveItem(item), removeItem(id)}`. An item is stored
// before it is sent and removed after the reply, and its id is its Idempotency-Key, so it arrives
// exactly once wherever the app is interrupted.

// These 4xx statuses say nothing about the item.
const RETRYABLE_STATUSES = [401, 408, 429];

function isRefusal({status}) {
  return status >= 400 && status < 500 && !RETRYABLE_STATUSES.includes(status);
}

function sendItem(item, {wasQueued}) {
  return queueApi.endpoints.sendQueueItem.initiate({item, wasQueued}, {track: false});
}

export function loadQueue() {
  return async (dispatch, getState, {queueStorage}) => {
    const storedItems = await queueStorage.listItems();
    const items = storedItems
      .filter(item => item.personId === selectPerson(getState())?.id)
      .sort((first, second) => first.createdAt.localeCompare(second.createdAt));
    dispatch(queueLoaded(items));
  };
}

export function removeQueueItem(itemId) {
  return async (dispatch, _getState, {queueStorage}) => {
    await queueStorage.removeItem(itemId);
    await dispatch(loadQueue());
  };
}

export function removePersonItems(personId) {
  return async (dispatch, _getState, {queueStorage}) => {
    for (const item of await queueStorage.listItems()) {
      if (item.personId === personId) await queueStorage.removeItem(item.id);
    }
    await dispatch(loadQueue());
  };
}

async function storeNewItem({queueStorage, crashReporter}, item) {
  try {
    await queueStorage.saveItem(item);
  } catch (error) {
    crashReporter.recordError(error);
    throw new ClientError('QUEUE_STORAGE_FAILED');
  }
}

/** Sends a new item now if possible. Resolves to `{isQueued}`; rejects if the server refuses it. */
export function submitItem({kind, values, photo = null}) {
  return async (dispatch, getState, services) => {
    const personId = selectPerson(getState()).id;
    const createdAt = new Date().toISOString();
    const item = {id: createUuid(), personId, kind, values, photo, createdAt, error: null};

    dispatch(submittingItemChanged(item.id));
    try {
      await storeNewItem(services, item);
      if (!selectIsOnline(getState())) return {isQueued: true};

      const {error} = await dispatch(sendItem(item, {wasQueued: false}));
      if (error && !isRefusal(error)) return {isQueued: true};
      await services.queueStorage.removeItem(item.id);
      if (error) throw error;
      return {isQueued: false};
    } finally {
      dispatch(submittingItemChanged(null));
      await dispatch(loadQueue());
    }
  };
}

async function sendWaitingItems(dispatch, getState, {queueStorage}) {
  // Another browser tab may have sent or discarded items.
  await dispatch(loadQueue());
  let sentCount = 0;
  for (const item of selectQueueItems(getState()).filter(isWaiting)) {
    // The item is gone if it was discarded, or its owner signed out, during this pass.
    if (!selectQueueItems(getState()).some(({id}) => id === item.id)) continue;

    const {error} = await dispatch(sendItem(item, {wasQueued: true}));
    if (isConnectionError(error)) break;
    if (!error) {
      await dispatch(removeQueueItem(item.id));
      sentCount += 1;
    } else if (isRefusal(error)) {
      await queueStorage.saveItem({...item, error});
      await dispatch(loadQueue());
    }
  }
  return sentCount;
}

/** Tries each waiting item once, oldest first. Resolves to the number that arrived. */
export function syncQueue() {
  return async (dispatch, getState) => {
    if (selectIsSyncing(getState())) return 0;
    dispatch(syncStarted());
    try {
      return await dispatch(sendWaitingItems);
    } finally {
      dispatch(syncFinished());
    }
  };
}
