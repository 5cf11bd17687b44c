const openListeners = new Set();

function getPermission() {
  if (!('Notification' in window)) return 'unsupported';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

export const notifier = {
  getPermission: async () => getPermission(),

  async requestPermission() {
    if (getPermission() === 'undetermined') await Notification.requestPermission();
    return getPermission();
  },

  async show({id, title, body, target}) {
    if (getPermission() !== 'granted') return false;
    try {
      // The tag collapses the copies that several open tabs would show.
      const notification = new Notification(title, {body, tag: id, icon: '/favicon.svg'});
      notification.addEventListener('click', () => {
        window.focus();
        notification.close();
        openListeners.forEach(listener => listener({id, target}));
      });
      return true;
    } catch {
      // Chrome on Android allows notifications only from a service worker.
      return false;
    }
  },

  subscribeToOpen(listener) {
    openListeners.add(listener);
    return () => openListeners.delete(listener);
  },
};
