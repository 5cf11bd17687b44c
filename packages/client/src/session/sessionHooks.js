import {isAdmin} from '@portico/domain/accounts';
import {useCallback, useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectAccountStage} from './accountStage.js';
import {reloadPerson, selectMeQuery, selectPerson} from './sessionApi.js';
import {entryScreenChanged, selectEntryScreen, selectIsSessionExpired} from './sessionSlice.js';
import {signOut} from './sessionThunks.js';

export function useAccountStage() {
  return useSelector(selectAccountStage);
}

/** The signed-in person, or null. */
export function usePerson() {
  return useSelector(selectPerson);
}

export function useIsAdmin() {
  const person = usePerson();
  return person !== null && isAdmin(person);
}

export function useIsSessionExpired() {
  return useSelector(selectIsSessionExpired);
}

/** The state of the request for the person, for the 'unreachable' stage's error screen. */
export function useMeQuery() {
  const dispatch = useDispatch();
  return {...useSelector(selectMeQuery), refetch: () => dispatch(reloadPerson())};
}

export function useSignOut() {
  const dispatch = useDispatch();
  return useCallback(() => dispatch(signOut()), [dispatch]);
}

/** The screen on which onboarding continues, or null. Clear it once that screen is open. */
export function usePendingEntryScreen() {
  const dispatch = useDispatch();
  return {
    entryScreen: useSelector(selectEntryScreen),
    clearEntryScreen: useCallback(() => dispatch(entryScreenChanged(null)), [dispatch]),
  };
}

/** Calls `openScreen(screenName)` once when onboarding continues on another screen. */
export function useEntryScreen(openScreen) {
  const {entryScreen, clearEntryScreen} = usePendingEntryScreen();
  useEffect(() => {
    if (!entryScreen) return;
    clearEntryScreen();
    openScreen(entryScreen);
  }, [entryScreen, clearEntryScreen, openScreen]);
}
