import {AppState} from 'react-native';

// iOS reports "inactive" while a permission dialog covers the app, which is still visible.
const isActive = () => AppState.currentState !== 'background';

function subscribe(listener) {
  const subscription = AppState.addEventListener('change', state => {
    if (state !== 'inactive') listener(state === 'active');
  });
  return () => subscription.remove();
}

export const appState = {isActive, subscribe};
