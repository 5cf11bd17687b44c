import {createSlice} from '@reduxjs/toolkit';
import {sessionEnded} from '../session/sessionSlice.js';

const INITIAL_STATE = {
  /** The signed-in person's `{id, personId, kind, values, photo, createdAt, error}`, oldest first. */
  items: [],
  /** The item whose first attempt a form is waiting for. It is stored, but not yet in `items`. */
  submittingItemId: null,
  isSyncing: false,
  /** Consecutive passes that left an item waiting. */
  failedSyncCount: 0,
};

/** An item with an `error` was refused. It is never sent again, and stays only to be edited. */
export const isWaiting = item => item.error === null;

export const offlineSlice = createSlice({
  name: 'offline',
  initialState: INITIAL_STATE,
  reducers: {
    queueLoaded(state, {payload: items}) {
      state.items = items.filter(item => item.id !== state.submittingItemId);
    },
    submittingItemChanged(state, {payload: itemId}) {
      state.submittingItemId = itemId;
    },
    syncStarted(state) {
      state.isSyncing = true;
    },
    syncFinished(state) {
      state.isSyncing = false;
      state.failedSyncCount = state.items.some(isWaiting) ? state.failedSyncCount + 1 : 0;
    },
  },
  extraReducers: builder =>
    builder.addCase(sessionEnded, state => ({...state, items: [], failedSyncCount: 0})),
  selectors: {
    selectFailedSyncCount: state => state.failedSyncCount,
    selectIsSyncing: state => state.isSyncing,
    selectQueueItems: state => state.items,
  },
});

export const {queueLoaded, submittingItemChanged, syncFinished, syncStarted} = offlineSlice.actions;
export const {selectFailedSyncCount, selectIsSyncing, selectQueueItems} = offlineSlice.selectors;
