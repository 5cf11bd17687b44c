const MAX_TOAST_COUNT = 3;

const listeners = new Set();
let toasts = [];
let lastId = 0;

function setToasts(nextToasts) {
  toasts = nextToasts;
  listeners.forEach(listener => listener());
}

/** The toast service, and the external store that ToastRegion renders. */
export const toast = {
  show({tone, title, message}) {
    lastId += 1;
    const otherToasts = toasts.filter(entry => entry.title !== title || entry.message !== message);
    setToasts([...otherToasts, {id: lastId, tone, title, message}].slice(-MAX_TOAST_COUNT));
  },
  hide: id => setToasts(toasts.filter(entry => entry.id !== id)),
  getToasts: () => toasts,
  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
