import {addListener} from '@reduxjs/toolkit';
import {privacyApi} from '../privacy/privacyApi.js';
import {selectPerson, sessionEnded} from '../session/index.js';
import {removePersonItems} from './queueThunks.js';

function shouldRemoveItems(action, _state, previousState) {
  if (privacyApi.endpoints.requestAccountDeletion.matchFulfilled(action)) return true;
  // The deletion itself shows only as a 401. This covers later items, and those on other devices.
  return sessionEnded.match(action) && Boolean(selectPerson(previousState)?.deletionRequest);
}

/**
 * Removes a person's items from the device when they ask for their data to be deleted.
 * Dispatching it returns the function that removes the listener.
 */
export function addDeletionListener() {
  return addListener({
    predicate: shouldRemoveItems,
    effect: (_action, {dispatch, getOriginalState}) =>
      dispatch(removePersonItems(selectPerson(getOriginalState())?.id)),
  });
}
