export const appState = {
  subscribe(listener) {
    const reportVisibility = () => listener(document.visibilityState === 'visible');
    reportVisibility();
    document.addEventListener('visibilitychange', reportVisibility);
    return () => document.removeEventListener('visibilitychange', reportVisibility);
  },
};
