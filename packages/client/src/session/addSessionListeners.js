import {api} from '../api/index.js';
import {STORAGE_KEYS} from '../storage/index.js';
import {getEntryScreen, selectAccountStage} from './accountStage.js';
import {selectPerson} from './sessionApi.js';
import {entryScreenChanged, sessionEnded} from './sessionSlice.js';

const selectPersonId = state => selectPerson(state)?.id ?? null;

function createChangePredicate(selectValue) {
  return (_action, state, previousState) => selectValue(state) !== selectValue(previousState);
}

export function addSessionListeners({startListening}) {
  startListening({
    actionCreator: sessionEnded,
    async effect(_action, {dispatch, extra: {secureStorage, responseCache}}) {
      dispatch(api.util.resetApiState());
      await Promise.all([
        secureStorage.removeItem(STORAGE_KEYS.credentials),
        responseCache.clear(),
      ]);
    },
  });

  startListening({
    predicate: createChangePredicate(selectPersonId),
    effect(_action, {getState, extra: {crashReporter}}) {
      crashReporter.setUserId(selectPersonId(getState()));
    },
  });

  startListening({
    predicate: createChangePredicate(selectAccountStage),
    effect(_action, {dispatch, getState, getOriginalState}) {
      const previousStage = selectAccountStage(getOriginalState());
      const entryScreen = getEntryScreen(previousStage, selectAccountStage(getState()));
      if (entryScreen) dispatch(entryScreenChanged(entryScreen));
    },
  });
}
